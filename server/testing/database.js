import { randomBytes } from 'node:crypto';

import pg from 'pg';

const { TEST_DATABASE_URL } = process.env;

/** For `test(name, needsPostgres, …)`: the embedded database runs one transaction at a time, so nothing races there. */
export const needsPostgres = { skip: !TEST_DATABASE_URL && 'needs PostgreSQL: set TEST_DATABASE_URL' };

async function administer(sql) {
    const client = new pg.Client(TEST_DATABASE_URL);
    await client.connect();
    await client.query(sql).finally(() => client.end());
}

/** An empty database of its own on the PostgreSQL at TEST_DATABASE_URL. Without that setting, `url` is undefined. */
export async function scratchDatabase() {
    if (!TEST_DATABASE_URL) return { url: undefined, drop() {} };
    const name = `packstring_test_${randomBytes(6).toString('hex')}`;
    await administer(`CREATE DATABASE ${name}`);
    const url = Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href;
    return { url, drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`) };
}

/** For a test that never uses TEST_DATABASE_URL, and would only repeat itself in the run on PostgreSQL. */
export const embeddedOnly = { skip: Boolean(TEST_DATABASE_URL) && 'runs with the embedded database' };
