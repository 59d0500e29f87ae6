import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { createLog } from '../log.js';
import { embeddedOnly } from '../testing/database.js';
import { spawnServe, startServe, tempFolder } from '../testing/processes.js';
import { lockFolder } from './folderLock.js';
import { isDatabaseDown, openDatabase } from './index.js';
import { keepUp } from './upkeep.js';

test('the database on disk', embeddedOnly, async (t) => {
    const dataDir = path.join(tempFolder(), 'new', 'data');
    const db = await openDatabase({ dataDir, log: createLog('error') });
    t.after(db.close);
    await db.pool.query('CREATE TABLE tracks (id int, note text)');

    await t.test('is private to its user', () => {
        assert.equal(fs.statSync(dataDir).mode & 0o077, 0);
        assert.equal(fs.statSync(path.join(dataDir, 'cluster')).mode & 0o077, 0);
    });

    await t.test('syncs its log before each commit returns', async (t) => {
        const { fsyncSync } = fs;
        const wal = path.join(dataDir, 'cluster/pg_wal');
        const isLog = ({ ino }) => fs.readdirSync(wal).some((name) => fs.statSync(path.join(wal, name)).ino === ino);
        let logSyncs = 0;
        t.mock.method(fs, 'fsyncSync', (descriptor) => {
            if (isLog(fs.fstatSync(descriptor))) logSyncs++;
            fsyncSync(descriptor);
        });
        for (let id = 0; id < 5; id++) {
            logSyncs = 0;
            await db.row('INSERT INTO tracks VALUES ($1)', [id]);
            assert.ok(logSyncs >= 1);
        }
    });

    await t.test('vacuums, analyses and trims its log', async () => {
        await db.row("INSERT INTO tracks SELECT id, repeat('x', 1000) FROM generate_series(1, 20000) id");
        await db.row('DELETE FROM tracks');
        await keepUp(db.pool);
        const tracks = await db.row(
            `SELECT pg_relation_size(relid) AS bytes, last_analyze IS NOT NULL AS analysed,
                (SELECT pg_current_wal_lsn() - redo_lsn < 1e7 FROM pg_control_checkpoint()) AS trimmed
             FROM pg_stat_user_tables WHERE relname = 'tracks'`,
        );
        assert.deepEqual(tracks, { bytes: 0, analysed: true, trimmed: true });
    });
});

test('a query that waits too long for the connection fails as an outage', embeddedOnly, async (t) => {
    const db = await openDatabase({ log: createLog('error') });
    t.after(db.close);
    db.pool.options.connectionTimeoutMillis = 1;
    await db.pool.withClient(() => assert.rejects(db.row('SELECT 1'), isDatabaseDown));
    assert.deepEqual(await db.row('SELECT 1 AS one'), { one: 1 });
});

test('of many claims to a folder at once, no two win, however long its path', async () => {
    const folder = path.join(tempFolder(), 'long-name-'.repeat(20));
    fs.mkdirSync(folder);
    const claims = await Promise.allSettled(Array.from({ length: 8 }, () => lockFolder(folder)));
    const winners = claims.filter(({ status }) => status === 'fulfilled');
    assert.ok(winners.length <= 1);
    await winners[0]?.value();
    const unlock = await lockFolder(folder);
    await assert.rejects(lockFolder(folder), /in use/);
    await unlock();
    assert.deepEqual(fs.readdirSync(folder), []);
});

test('a paused server keeps its folder, and a killed one loses it', embeddedOnly, async (t) => {
    const server = await startServe();
    t.after(server.kill);
    process.kill(server.pid, 'SIGSTOP');
    await assert.rejects(lockFolder(server.data), /in use/);
    await server.kill();
    const unlock = await lockFolder(server.data);
    await unlock();
    assert.deepEqual(fs.readdirSync(server.data), ['cluster']);
});

test('a server killed while it first writes its folder starts again by itself', embeddedOnly, async (t) => {
    const first = spawnServe();
    t.after(first.kill);
    while (!fs.existsSync(path.join(first.data, 'cluster/base')) && first.lines.length === 0) await sleep(2);
    await first.kill();

    const second = await startServe({ data: first.data });
    t.after(second.kill);
    assert.equal((await second.anyone.get('/health')).status, 'ready');
});
