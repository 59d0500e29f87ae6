import { asOf, dueAt, isOwing, monthCharge, unlessAwaited } from '@packstring/rules/membership';

import { claimDueCharges } from '../payments/index.js';
import { beginAttempt, collect, reconcile, reconcileAwaited } from './attempts.js';
import { saveMembership } from './save.js';
import { listPlans, lockAccounts, readAccounts, writeMembership } from './store.js';

function isDue(membership, now) {
    const due = dueAt(membership);
    return due !== null && due <= now;
}

/** One step for each of these providers that is due: its plan ends, or one period is charged. */
async function renew(ctx, providerIds) {
    const charges = [];
    await ctx.db.transaction(async (tx) => {
        const plans = await listPlans(tx);
        for (const account of await lockAccounts(tx, providerIds)) {
            const now = ctx.clock.now();
            const membership = asOf(account.membership, now);
            if (!isDue(account.membership, now)) {
                // A request got here first. Writing the row gives back the sweep's claim on it.
                await writeMembership(tx, account.provider.id, account.membership);
            } else if (isOwing(membership, now)) {
                const charge = unlessAwaited(membership, monthCharge('renewal', membership.plan, plans));
                charges.push(await beginAttempt(ctx, tx, account, { membership, charge }));
            } else {
                await saveMembership(ctx, tx, account, membership);
            }
        }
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
