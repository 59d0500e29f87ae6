import path from 'node:path';

import Postgrator from 'postgrator';

import { SetupError } from '../config.js';
import { inTransaction } from './pool.js';

const MIGRATIONS = path.join(import.meta.dirname, 'migrations');

/** Held to the end of the transaction by whoever changes the schema. */
export const lockSchema = (client) => client.query("SELECT pg_advisory_xact_lock(hashtext('packstring schema'))");

/** The `{version, md5}` of each migration that the database has had. */
export async function readHistory(client) {
    const { rows } = await client.query(
        "SELECT FROM pg_tables WHERE schemaname = current_schema() AND tablename = 'schemaversion'",
    );
    if (rows.length === 0) return [];
    return (await client.query('SELECT version, md5 FROM schemaversion WHERE version > 0 ORDER BY version')).rows;
}

export async function loadMigrations(client, folder = MIGRATIONS) {
    const postgrator = new Postgrator({
        migrationPattern: `${folder.replaceAll(path.sep, '/').replace(/[*?[\]{}()!]/g, '\\$&')}/*.sql`,
        driver: 'pg',
        newline: 'LF',
        execQuery: (sql) => client.query(sql),
    });
    const all = await postgrator.getMigrations();

    return {
        /** This release's migrations that `history` has and lacks. Refuses a history that this release did not write. */
        compare(history, subject) {
            const had = history.map(({ version, md5 }) => {
                const migration = all.find((candidate) => candidate.version === version);
                if (migration?.md5 === md5) return migration;
                throw new SetupError(
                    migration
                        ? `${subject} is from another build of Packstring (migration ${version} differs), and was left untouched. Run that build, or start with a new database.`
                        : `${subject} is from a newer release of Packstring (migration ${version}), and was left untouched. Install that release or a later one.`,
                );
            });
            return { had, lacking: all.filter((migration) => !had.includes(migration)) };
        },
        async run(migrations) {
            await postgrator.commonClient.ensureTable();
            await postgrator.runMigrations(migrations);
        },
    };
}

/** One transaction for each migration. Each looks again under the lock, so servers that start together share the work. */
export function migrate(pool, folder) {
    return pool.withClient(async (client) => {
        const migrations = await loadMigrations(client, folder);
        async function runNext() {
            await lockSchema(client);
            const [next] = migrations.compare(await readHistory(client), 'The database').lacking;
            if (!next) return false;
            await migrations.run([next]).catch((error) => {
                throw new SetupError(`Migration ${path.basename(next.filename)} failed: ${error.message}`);
            });
            return true;
        }
        while (await inTransaction(client, runNext));
    });
}
