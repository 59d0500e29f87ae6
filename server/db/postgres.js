import pg from 'pg';

import { types } from './queries.js';

export async function connect(url, log) {
    const pool = new pg.Pool({ connectionString: url, max: 16, types, options: '-c TimeZone=UTC -c jit=off' });
    pool.on('error', (error) => log.warn({ err: error }, 'database connection lost'));
    const listener = new pg.Client({ connectionString: url });
    await listener.connect();

    return {
        isShared: true,
        pool,
        /** `onMessage` gets each payload, and null whenever some may have been missed. */
        async listen(channel, onMessage) {
            listener.on('notification', (message) => message.channel === channel && onMessage(message.payload));
            await listener.query(`LISTEN ${channel}`);
        },
        close: () => Promise.all([listener.end(), pool.end()]),
    };
}
