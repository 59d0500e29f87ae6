import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { openDatabase } from '../server/db/index.js';
import { createLog } from '../server/log.js';
import { startPostgres, startServe, tempFolder } from '../server/testing/processes.js';
import { callGateway } from './gatewayClient.js';

const here = (file) => path.join(import.meta.dirname, file);

/** A database, a gateway process, and the means to start real servers on both. */
export async function openSite(databaseKind, seed) {
    const cluster = databaseKind === 'postgres' ? await startPostgres({ fsync: 'on' }) : null;
    const data = tempFolder();
    const gatewayProcess = fork(here('gatewayProcess.js'), [seed]);
    const [gatewayUrl] = await once(gatewayProcess, 'message');

    return {
        cluster,
        gateway: (method) => callGateway(gatewayUrl, method),

        /** `clock` is `{ origin, startedAt, speed }`, as fastClock.js reads it. */
        serve: (clock, port) =>
            startServe({
                data,
                port,
                settings: {
                    DATABASE_URL: cluster?.url ?? '',
                    PAYMENT_GATEWAY: here('gatewayClient.js'),
                    CODES_PER_HOUR: '100000',
                    REQUESTS_PER_MINUTE: '10000000',
                    NODE_OPTIONS: `--import=${new URL('fastClock.js', import.meta.url)}`,
                    FAULT_CLOCK: JSON.stringify(clock),
                    FAULT_GATEWAY_URL: gatewayUrl,
                },
            }),

        /** Only while no server runs, since the embedded database has one owner. */
        async withDatabase(work) {
            const db = await openDatabase({ url: cluster?.url, dataDir: data, log: createLog('error') });
            return work(db).finally(() => db.close());
        },

        close() {
            gatewayProcess.disconnect();
            cluster?.remove();
        },
    };
}
