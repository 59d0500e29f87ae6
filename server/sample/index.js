import pLimit from 'p-limit';

import { createLocalGateway } from '../adapters/payments/local.js';
import { SetupError } from '../config.js';
import { buildMarketplace } from './marketplace.js';

/** Lets use cases, which each open a transaction of their own, run inside the one that `tx` has open. */
function joinedTo(tx) {
    const inTurn = pLimit(1);
    const queries = { rows: (...query) => inTurn(tx.rows, ...query), row: (...query) => inTurn(tx.row, ...query) };
    return {
        ...queries,
        async transaction(work) {
            const steps = [];
            const result = await work({ ...queries, afterCommit: (step) => steps.push(step) });
            for (const step of steps) await step();
            return result;
        },
    };
}

/**
 * Fills an empty database with the sample marketplace, whole or not at all, and leaves any other as it is.
 * Returns the sample accounts that the database has, as `{ email, label }`.
 */
export async function addSampleData(ctx) {
    if (ctx.gateway.movesRealMoney) throw new SetupError('Sample data cannot be used with a real payment gateway.');
    return ctx.db.transaction(async (tx) => {
        await tx.rows("SELECT pg_advisory_xact_lock(hashtext('sample data'))");
        if (!(await tx.row('SELECT FROM users LIMIT 1'))) {
            const db = joinedTo(tx);
            const accounts = await buildMarketplace({ ...ctx, db, gateway: createLocalGateway(db) });
            await tx.rows("INSERT INTO settings VALUES ('sample_accounts', $1)", [JSON.stringify(accounts)]);
        }
        return (await tx.row("SELECT value FROM settings WHERE name = 'sample_accounts'"))?.value ?? [];
    });
}
