import path from 'node:path';

import Postgrator from 'postgrator';

export async function migrate(pool) {
    await new Postgrator({
        migrationPattern: path.join(import.meta.dirname, 'migrations/*.sql'),
        driver: 'pg',
        execQuery: (sql) => pool.query(sql),
    }).migrate();
}
