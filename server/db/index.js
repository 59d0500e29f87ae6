import { migrate } from './migrate.js';
import { wrapPool } from './queries.js';

/** Opens and migrates PostgreSQL at `url`, or else the embedded database in `dataDir`, or else one in memory. */
export async function openDatabase({ url, dataDir, log }) {
    const engine = url
        ? await (await import('./postgres.js')).connect(url, log)
        : await (await import('./embedded.js')).open(dataDir);
    await migrate(engine.pool);
    return { ...engine, ...wrapPool(engine.pool) };
}

/** Whether the error means that the database cannot be reached just now. */
export const isDatabaseDown = (error) => /^(ECONNREFUSED|ECONNRESET|57P0|08)/.test(error.code);
