import assert from 'node:assert/strict';
import { createReadStream, createWriteStream, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createLog } from '../log.js';
import { needsPostgres, scratchDatabase } from '../testing/database.js';
import { tempFolder } from '../testing/processes.js';
import { writeBackup } from './backup.js';
import { openEngine } from './index.js';
import { migrate, readHistory } from './migrate.js';
import { restoreBackup } from './restore.js';

const CAMPS = "CREATE TABLE camps (name text); INSERT INTO camps VALUES ('Spike')";
const BEDS = 'ALTER TABLE camps ADD beds int DEFAULT 4';

/** A folder of migrations. */
function release(...scripts) {
    const folder = tempFolder();
    scripts.forEach((sql, index) => writeFileSync(path.join(folder, `00${index + 1}.do.step.sql`), sql));
    return folder;
}

async function emptyPool(t) {
    const scratch = await scratchDatabase();
    const engine = await openEngine({ url: scratch.url, log: createLog('error') });
    t.after(() => engine.close().then(scratch.drop));
    return engine.pool;
}

const camps = async (pool) => (await pool.query('TABLE camps')).rows;

test('migrations', async (t) => {
    const pool = await emptyPool(t);
    const backup = path.join(tempFolder(), 'first-release.gz');

    await t.test('one that fails leaves nothing of itself, and those before it stay', async () => {
        await assert.rejects(
            migrate(pool, release(CAMPS, `${BEDS}; SELECT 1 / 0`)),
            /002.do.step.sql failed: division/,
        );
        assert.deepEqual(await camps(pool), [{ name: 'Spike' }]);
        await writeBackup(pool, createWriteStream(backup));
    });

    await t.test('an upgrade runs only the new ones', async () => {
        await migrate(pool, release(CAMPS, BEDS));
        assert.deepEqual(await camps(pool), [{ name: 'Spike', beds: 4 }]);
    });

    await t.test('a database from a newer release or another build is refused untouched', async () => {
        const history = await readHistory(pool);
        await assert.rejects(migrate(pool, release(CAMPS)), /newer release/);
        await assert.rejects(migrate(pool, release(CAMPS, 'SELECT', 'DROP TABLE camps')), /another build/);
        assert.deepEqual(await readHistory(pool), history);
        assert.deepEqual(await camps(pool), [{ name: 'Spike', beds: 4 }]);
    });

    await t.test('a backup is refused by an older release, and upgraded by a newer one', async (t) => {
        const target = await emptyPool(t);
        await assert.rejects(restoreBackup(target, createReadStream(backup), release()), /newer release/);
        await restoreBackup(target, createReadStream(backup), release(CAMPS, BEDS));
        assert.deepEqual(await camps(target), [{ name: 'Spike', beds: 4 }]);
    });
});

test('servers that start together migrate once', needsPostgres, async (t) => {
    const pool = await emptyPool(t);
    const folder = release(`SELECT pg_sleep(0.2); ${CAMPS}`, BEDS);
    await Promise.all(Array.from({ length: 6 }, () => migrate(pool, folder)));
    assert.deepEqual(await camps(pool), [{ name: 'Spike', beds: 4 }]);
});
