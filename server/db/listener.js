import { EventEmitter } from 'node:events';

import pg from 'pg';

const RECONNECT_MS = 250;

/** One connection for LISTEN, opened on first use and opened again whenever it is lost. */
export function createListener(connection, log) {
    const channels = new EventEmitter();
    let connecting;
    let retryTimer;
    let isClosed = false;

    async function connect() {
        const client = new pg.Client(connection);
        client.on('error', (error) => log.warn({ err: error }, 'database notifications interrupted'));
        client.on('notification', ({ channel, payload }) => channels.emit(channel, payload));
        client.once('end', () => {
            if (!isClosed) retryTimer = setTimeout(reconnect, RECONNECT_MS);
        });
        try {
            await client.connect();
            for (const channel of channels.eventNames()) await client.query(`LISTEN ${channel}`);
            return client;
        } catch (error) {
            await client.end();
            throw error;
        }
    }

    function reconnect() {
        connecting = connect();
        connecting.then(
            () => channels.eventNames().forEach((channel) => channels.emit(channel, null)),
            (error) => log.debug({ err: error }, 'database still unreachable'),
        );
    }

    return {
        /** `onMessage` gets each payload, and null whenever some may have been missed. */
        async listen(channel, onMessage) {
            channels.on(channel, onMessage);
            await (await (connecting ??= connect())).query(`LISTEN ${channel}`);
        },
        async close() {
            isClosed = true;
            clearTimeout(retryTimer);
            const client = await connecting?.catch(() => null);
            await client?.end();
        },
    };
}
