import { open } from 'node:fs/promises';

import { SetupError } from '../config.js';
import { openEngine } from '../db/index.js';
import { restoreBackup } from '../db/restore.js';
import { chosenDatabase, usingDatabase } from './maintenance.js';

export async function run(file, { data }) {
    const backup = await open(file).catch((error) => {
        throw new SetupError(`Cannot read the backup: ${error.message}`);
    });
    const rowCount = await usingDatabase(await openEngine(chosenDatabase(data)), ({ pool }) =>
        restoreBackup(pool, backup.createReadStream()),
    );
    console.log(`Restored ${rowCount} rows from ${file}`);
}
