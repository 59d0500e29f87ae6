import { isDue } from '@packstring/rules/membership';
import { decideRenewal } from '@packstring/rules/planChanges';

import { claimDueCharges } from '../payments/index.js';
import { collect, reconcile, reconcileAwaited, recordDecisions } from './attempts.js';
import { listPlans, lockAccounts, readAccounts } from './store.js';

/** One step for each of these providers that is due: its plan ends, or one period is charged. */
async function renew(ctx, providerIds) {
    const charges = await ctx.db.transaction(async (tx) => {
        const accounts = await lockAccounts(tx, providerIds);
        const terms = { plans: await listPlans(tx), now: ctx.clock.now() };
        return recordDecisions(
            ctx,
            tx,
            accounts.map((account) => ({ ...account, decision: decideRenewal(account.membership, terms) })),
        );
    });
    await collect(ctx, charges);
}

/** Does what the sweeps have yet to do, so that a request never depends on whether they have run. Gives the account. */
export async function catchUp(ctx, providerId) {
    await reconcileAwaited(ctx, [providerId]);
    for (;;) {
        const [account] = await readAccounts(ctx.db, [providerId]);
        if (!isDue(account.membership, ctx.clock.now())) return account;
        await renew(ctx, [providerId]);
    }
}

export async function renewDuePlans(ctx, now) {
    const claimed = await ctx.db.rows(
        `UPDATE memberships SET due_at = $1::timestamptz + interval '1 minute'
         WHERE provider_id = ANY (ARRAY(
            SELECT provider_id FROM memberships WHERE due_at <= $1 ORDER BY due_at LIMIT 50 FOR UPDATE SKIP LOCKED))
         RETURNING provider_id`,
        [now],
    );
    if (claimed.length === 0) return 0;
    const providerIds = claimed.map(({ providerId }) => providerId);
    await reconcileAwaited(ctx, providerIds);
    await renew(ctx, providerIds);
    return claimed.length;
}

export async function recheckPlanCharges(ctx, now) {
    const charges = await claimDueCharges(ctx.db, 'plan', now);
    await reconcile(ctx, charges);
    return charges.length;
}
