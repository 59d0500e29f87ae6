import path from 'node:path';

import Table from 'cli-table3';

import { SetupError } from '../config.js';
import { openDatabase } from '../db/index.js';
import { chosenDatabase, usingDatabase } from './maintenance.js';

const AS_TEXT = { getTypeParser: () => (text) => text };

// Users wrote much of this text, and a terminal would obey the control characters in it.
const printable = (cell) =>
    (cell ?? '').replace(/(?!\n)\p{Cc}/gu, (mark) => `\\x${mark.charCodeAt(0).toString(16).padStart(2, '0')}`);

function describe({ command, rowCount, fields, rows }) {
    if (fields.length === 0) return [command, rowCount].filter((part) => part !== null).join(' ');
    const table = new Table({ head: fields.map(({ name }) => name), style: { head: [], border: [], compact: true } });
    for (const row of rows) table.push(row.map(printable));
    return `${table}\n(${rows.length} ${rows.length === 1 ? 'row' : 'rows'})`;
}

export async function run(sql, { data }) {
    const database = chosenDatabase(data);
    if (database.isNew) console.error(`There was no database in ${path.resolve(data)}, so this makes a new one.`);

    await usingDatabase(await openDatabase(database), ({ pool }) =>
        pool.withClient(async (client) => {
            let isInTransaction;
            client.connection.prependListener('readyForQuery', ({ status }) => (isInTransaction = status !== 'I'));
            const results = await client.query({ text: sql, rowMode: 'array', types: AS_TEXT });
            if (isInTransaction) throw new SetupError('BEGIN has no COMMIT, so what followed it was rolled back.');
            for (const result of [results].flat()) console.log(describe(result));
        }),
    );
}
