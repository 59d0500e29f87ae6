import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { SetupError } from '../config.js';
import { FORMAT, TRANSFER_SETTINGS } from './backup.js';
import { listDataTables, listGuards, listTables } from './catalog.js';
import { loadMigrations, lockSchema } from './migrate.js';
import { inTransaction } from './pool.js';

const unusable = (cause) => new SetupError(`This is not a whole Packstring backup (${cause}). Nothing was restored.`);

// Not readline, which reads ahead of the database without regard to how long the lines are.
async function* entriesOf(input) {
    try {
        let unfinished = '';
        for await (const text of pipeline(input, createGunzip(), () => {}).setEncoding('utf8')) {
            const lines = text.split('\n');
            lines[0] = unfinished + lines[0];
            unfinished = lines.pop();
            for (const line of lines) yield { ...JSON.parse(line) };
        }
    } catch (error) {
        throw unusable(error.message);
    }
}

// Names and types come from the database, never from the file.
async function insert(client, tables, batch) {
    const table = tables.find(({ name }) => name === batch.table);
    const names = table?.columns.map(({ name }) => name);
    if (!names || String(names) !== String(batch.columns)) throw unusable(`${batch.table} does not match the schema`);
    const cells = table.columns.map(({ type }, index) => `(cells ->> ${index})::${type}`);
    const { rowCount } = await client.query(
        `INSERT INTO ${table.name} (${names}) OVERRIDING SYSTEM VALUE SELECT ${cells} FROM jsonb_array_elements($1) cells`,
        [JSON.stringify(batch.rows)],
    );
    return rowCount;
}

async function load(client, entries) {
    const tables = await listDataTables(client);
    // Migrations add rows of their own, such as the plans' prices, and the backup has those as they were edited.
    await client.query(`TRUNCATE ${tables.map(({ name }) => name)}`);
    let rowCount = 0;
    let sequences;
    for await (const entry of entries) {
        if (entry.sequences) sequences = entry.sequences;
        else rowCount += await insert(client, tables, entry);
    }
    if (!sequences) throw unusable('it ends early');
    for (const { name, value } of sequences) await client.query('SELECT setval($1, $2)', [name, value]);
    return rowCount;
}

/** Fills an empty database from what `writeBackup` wrote, all or nothing, and gives the number of rows. */
export function restoreBackup(pool, input, migrationsFolder) {
    async function restore(client) {
        await client.query(`${TRANSFER_SETTINGS}; SET CONSTRAINTS ALL IMMEDIATE`);
        await lockSchema(client);
        if ((await listTables(client)).length > 0) {
            throw new SetupError('This database is not empty. Restore into a new database or a new --data folder.');
        }
        const entries = entriesOf(input);
        const { value: header } = await entries.next();
        if (header?.format !== FORMAT) throw unusable('it has no header');
        const migrations = await loadMigrations(client, migrationsFolder);
        const { had, lacking } = migrations.compare(header.history, 'The backup');
        await migrations.run(had);

        // The rows already hold what triggers once did. Putting the foreign keys back checks every row.
        const guards = await listGuards(client);
        for (const { lift } of guards) await client.query(lift);
        const rowCount = await load(client, entries);
        for (const { reinstate } of guards) await client.query(reinstate);

        await migrations.run(lacking);
        for (const { name } of await listDataTables(client)) await client.query(`ANALYZE ${name}`);
        return rowCount;
    }
    return pool.withClient((client) => inTransaction(client, () => restore(client)));
}
