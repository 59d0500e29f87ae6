import path from 'node:path';
import { pathToFileURL } from 'node:url';

import pTimeout from 'p-timeout';

import { createLocalGateway } from './local.js';

const DEADLINE_MS = 15_000;
const METHODS = ['charge', 'lookUp', 'refund', 'openPayoutAccount'];

/** `name` is `local`, or the path of a module that exports `createGateway`. */
export async function loadGateway(name = 'local', db) {
    if (name === 'local') return createLocalGateway(db);
    const { createGateway } = await import(pathToFileURL(path.resolve(name)));
    return createGateway();
}

/** A gateway that throws or stays silent may still have moved the money, which is what `unreachable` says. */
export function withDeadline(gateway, log) {
    const guarded = (method) => async (request) => {
        try {
            return await pTimeout(gateway[method](request), { milliseconds: DEADLINE_MS });
        } catch (error) {
            log.warn({ err: error, method }, 'payment gateway unreachable');
            return { outcome: 'failure', reason: 'unreachable' };
        }
    };
    return {
        movesRealMoney: gateway.movesRealMoney !== false,
        ...Object.fromEntries(METHODS.map((method) => [method, guarded(method)])),
    };
}
