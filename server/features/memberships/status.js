import { asOf, endsAt, hidesAt, NO_MEMBERSHIP } from '@packstring/rules/membership';
import { configOf } from '@packstring/rules/plans';

import { countFutureSlots } from '../calendar/index.js';
import { listPlans, readAccounts } from './store.js';

export function describeMembership(membership, plans) {
    const { plan, status, nextPlan, isEnding, awaited } = membership;
    const renews = status !== 'canceled' && !isEnding;
    return {
        plan,
        subscriptionStatus: status,
        renewsAt: renews ? membership.periodEnd : null,
        renewalCents: renews ? configOf(plans, nextPlan ?? plan).monthlyCents : null,
        nextPlan,
        endsAt: endsAt(membership),
        hidesAt: hidesAt(membership),
        retryAt: membership.retryAt,
        openCharge: awaited && { kind: awaited.kind, plan: awaited.plan, amountCents: awaited.amountCents },
    };
}

export async function planStatus({ db, clock }, user) {
    const provider = await db.row('SELECT id FROM providers WHERE user_id = $1', [user.id]);
    if (!provider) return { ...describeMembership(NO_MEMBERSHIP), slotsToReview: 0 };
    const [{ membership }] = await readAccounts(db, [provider.id]);
    const now = clock.now();
    const { closedByGold } = await countFutureSlots(db, provider.id, now);
    const status = describeMembership(asOf(membership, now), await listPlans(db));
    return { ...status, slotsToReview: status.plan === 'gold' ? 0 : closedByGold };
}
