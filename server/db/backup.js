import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { SetupError } from '../config.js';
import { listDataTables, listUsedSequences } from './catalog.js';
import { readHistory } from './migrate.js';
import { inTransaction } from './pool.js';

export const FORMAT = 'packstring backup 1';

/** Every value travels as PostgreSQL's own text for it, which these settings make exact and the same everywhere. */
export const TRANSFER_SETTINGS = `
    SET LOCAL DateStyle = ISO; SET LOCAL IntervalStyle = iso_8601; SET LOCAL extra_float_digits = 3;
    SET LOCAL bytea_output = hex; SET LOCAL statement_timeout = 0; SET LOCAL idle_in_transaction_session_timeout = 0`;

async function* batchesOf(client, { name, columns }) {
    const cells = columns.map((column) => `${column.name}::text`);
    // A row with a photo in it may be megabytes.
    const batchSize = columns.some(({ type }) => type === 'bytea') ? 10 : 1000;
    await client.query(`DECLARE saved NO SCROLL CURSOR FOR SELECT ${cells} FROM ONLY ${name}`);
    for (;;) {
        const { rows } = await client.query({ text: `FETCH ${batchSize} FROM saved`, rowMode: 'array' });
        if (rows.length === 0) break;
        yield { table: name, columns: columns.map((column) => column.name), rows };
    }
    await client.query('CLOSE saved');
}

/**
 * Writes one instant of the database to `output` as gzipped lines of JSON, and gives the number of rows. The lines are
 * `{format, history}`, any number of `{table, columns, rows}`, and `{sequences}`.
 */
export async function writeBackup(pool, output) {
    let rowCount = 0;

    async function* lines(client) {
        const line = (entry) => `${JSON.stringify(entry)}\n`;
        const history = await readHistory(client);
        if (history.length === 0) throw new SetupError('This database holds no Packstring data to back up.');
        yield line({ format: FORMAT, history });
        for (const table of (await listDataTables(client)).filter(({ isTransient }) => !isTransient)) {
            for await (const batch of batchesOf(client, table)) {
                rowCount += batch.rows.length;
                yield line(batch);
            }
        }
        yield line({ sequences: await listUsedSequences(client) });
    }

    await pool.withClient((client) =>
        inTransaction(client, async () => {
            await client.query(`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY; ${TRANSFER_SETTINGS}`);
            await pipeline(lines(client), createGzip(), output);
        }),
    );
    return rowCount;
}
