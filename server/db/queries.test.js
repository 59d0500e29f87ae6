import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createLog } from '../log.js';
import { needsPostgres, scratchDatabase } from '../testing/database.js';
import { isDatabaseDown, openDatabase } from './index.js';

const scratch = await scratchDatabase();
const db = await openDatabase({ url: scratch.url, log: createLog('error') });
after(() => db.close().then(scratch.drop));
await db.pool.query('CREATE TABLE tallies (name text PRIMARY KEY, head_count int NOT NULL DEFAULT 0)');

const add = (queries, name) => queries.row('INSERT INTO tallies (name) VALUES ($1) RETURNING *', [name]);
const find = (name) => db.row('SELECT * FROM tallies WHERE name = $1', [name]);

function signal() {
    let resolve;
    const promise = new Promise((settle) => (resolve = settle));
    return { promise, resolve };
}

test('a prepared statement still works after it, or another, has failed at any stage', async () => {
    const divide = (by) => db.row('SELECT 6 / $1::int AS share', [by]);
    for (let round = 0; round < 2; round++) {
        await assert.rejects(db.row('SELEC 1'), { code: '42601' });
        await assert.rejects(divide('many'), { code: '22P02' });
        await assert.rejects(divide(0), (error) => error.code === '22012' && !isDatabaseDown(error));
        assert.deepEqual(await divide(2), { share: 3 });
    }
});

test('queries in flight together each get their own answer or error', async () => {
    const divisors = Array.from({ length: 60 }, (_, index) => index % 3);
    const ask = (by) =>
        db.row('SELECT 6 / $1::int AS share', [by]).then(
            ({ share }) => share,
            ({ code }) => code,
        );
    assert.deepEqual(
        await Promise.all(divisors.map(ask)),
        divisors.map((by) => (by ? 6 / by : '22012')),
    );
});

test('a failed transaction leaves nothing, runs no later step, and takes no other write with it', async () => {
    let bystander;
    const failing = db.transaction(async (tx) => {
        tx.afterCommit(() => assert.fail('ran after a rollback'));
        await add(tx, 'twice');
        bystander = add(db, 'bystander');
        await add(tx, 'twice');
    });
    await assert.rejects(failing, { code: '23505', constraint: 'tallies_pkey' });
    await bystander;
    assert.equal(await find('twice'), undefined);
    assert.deepEqual(await find('bystander'), { name: 'bystander', headCount: 0 });
});

test('a transaction whose error was swallowed is not taken for committed', async () => {
    const careless = db.transaction((tx) => tx.row('SELECT 1 / 0').catch(() => {}));
    await assert.rejects(careless, /rolled back/);
});

test('listeners hear what was committed and not what was rolled back', async () => {
    const heard = signal();
    await db.listen('news', heard.resolve);
    const announce = (queries, news) => queries.row("SELECT pg_notify('news', $1)", [news]);
    await assert.rejects(db.transaction((tx) => announce(tx, 'undone').then(() => tx.row('SELECT 1 / 0'))));
    await announce(db, 'done');
    assert.equal(await heard.promise, 'done');
});

test('an endless chain of queries lets the event loop turn', async () => {
    await db.row('SELECT 1');
    let hasTurned = false;
    setImmediate(() => (hasTurned = true));
    for (let queries = 0; !hasTurned && queries < 20_000; queries++) await db.row('SELECT 1');
    assert.ok(hasTurned);
});

test('the loser of a deadlock runs again, and its later steps run once', needsPostgres, async () => {
    const locked = { elk: signal(), deer: signal() };
    const committed = [];
    let attempts = 0;
    await Promise.all([add(db, 'elk'), add(db, 'deer')]);
    const countBoth = (first, second) =>
        db.transaction(async (tx) => {
            const count = (name) => tx.row('UPDATE tallies SET head_count = head_count + 1 WHERE name = $1', [name]);
            attempts++;
            tx.afterCommit(() => committed.push(first));
            await count(first);
            locked[first].resolve();
            await locked[second].promise;
            await count(second);
        });
    await Promise.all([countBoth('elk', 'deer'), countBoth('deer', 'elk')]);
    assert.ok(attempts > 2);
    assert.deepEqual(committed.sort(), ['deer', 'elk']);
    assert.deepEqual([(await find('elk')).headCount, (await find('deer')).headCount], [2, 2]);
});

test('a connection that is dropped in a transaction counts as an outage', needsPostgres, async () => {
    const dropped = db.transaction(async (tx) => {
        const { pid } = await tx.row('SELECT pg_backend_pid() AS pid');
        await add(tx, 'dropped');
        await db.row('SELECT pg_terminate_backend($1, 60000)', [pid]);
    });
    await assert.rejects(dropped, isDatabaseDown);
    assert.equal(await find('dropped'), undefined);
});
