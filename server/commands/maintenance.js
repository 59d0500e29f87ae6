import { existsSync } from 'node:fs';
import path from 'node:path';

import { readConfig, SetupError } from '../config.js';
import { configuredDatabase } from '../db/index.js';
import { createLog } from '../log.js';

/** The database that `serve` would use with the same settings. `isNew` when that is an embedded one not made yet. */
export function chosenDatabase(dataDir) {
    const database = configuredDatabase(readConfig(), dataDir, createLog('error'));
    return { ...database, isNew: !database.url && !existsSync(path.join(dataDir, 'cluster')) };
}

/** Runs `work` and closes the database. What the database or the disk refuses is reported without a stack trace. */
export async function usingDatabase(db, work) {
    try {
        return await work(db);
    } catch (error) {
        if (!error.code) throw error;
        throw new SetupError([`Error: ${error.message}`, error.detail, error.hint].filter(Boolean).join('\n'));
    } finally {
        await db.close();
    }
}
