import { migrate } from './migrate.js';
import { wrapPool } from './queries.js';

export { isDatabaseDown } from './pool.js';

/**
 * Opens PostgreSQL at `url`, or else the embedded database in `dataDir`, or else one in memory, just as it is.
 * A query that gets no connection within `waitMs` fails as if the database were down.
 */
export async function openEngine({ waitMs = 60_000, ...options }) {
    const { open } = await import(options.url ? './postgres.js' : './embedded.js');
    return open({ ...options, waitMs });
}

/** Opens the database as `openEngine` does, and brings its schema up to date. */
export async function openDatabase(options) {
    const engine = await openEngine(options);
    await migrate(engine.pool).catch(async (error) => {
        await engine.close();
        throw error;
    });
    return { ...engine, ...wrapPool(engine.pool) };
}

/** The database that the operator's settings and `--data` name. */
export const configuredDatabase = (config, dataDir, log) => ({
    url: config.DATABASE_URL,
    poolSize: config.DATABASE_POOL_SIZE,
    // The embedded database has one connection, for which everything queues.
    waitMs: config.DATABASE_WAIT_MS ?? (config.DATABASE_URL ? 5000 : 30_000),
    dataDir,
    log,
});
