import { asOf, dueAt, isOwing, monthCharge, unlessAwaited } from '@packstring/rules/membership';

import { claimDueCharges } from '../payments/index.js';
import { beginAttempt, collect, reconcile } from './attempts.js';
import { saveMembership } from './save.js';
import { listPlans, lockAccounts } from './store.js';

export function isDue(membership, now) {
    const due = dueAt(membership);
    return due !== null && due <= now;
}

/** One step for each of these providers that is due: its plan ends, or one period is charged. */
export async function renew(ctx, now, providerIds) {
    const charges = [];
    await ctx.db.transaction(async (tx) => {
        const accounts = (await lockAccounts(tx, providerIds)).filter(({ membership }) => isDue(membership, now));
        const plans = await listPlans(tx);
        for (const account of accounts) {
            const membership = asOf(account.membership, now);
            if (isOwing(membership, now)) {
                const charge = unlessAwaited(membership, monthCharge('renewal', membership.plan, plans));
                charges.push(await beginAttempt(ctx, tx, account, { membership, charge }));
            } else {
                await saveMembership(ctx, tx, account, membership);
            }
        }
    });
    await collect(ctx, charges);
}

export async function renewDuePlans(ctx, now) {
    const due = await ctx.db.rows('SELECT provider_id FROM memberships WHERE due_at <= $1 ORDER BY due_at LIMIT 50', [
        now,
    ]);
    if (due.length === 0) return 0;
    await renew(
        ctx,
        now,
        due.map(({ providerId }) => providerId),
    );
    return due.length;
}

export async function recheckPlanCharges(ctx, now) {
    const charges = await claimDueCharges(ctx.db, 'plan', now);
    await reconcile(ctx, charges);
    return charges.length;
}
