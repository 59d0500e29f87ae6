import { asOf } from '@packstring/rules/membership';
import { DECISIONS, outcomeOf } from '@packstring/rules/planChanges';
import { configOf } from '@packstring/rules/plans';

import { countFutureSlots } from '../calendar/index.js';
import { catchUp } from './renew.js';
import { billedProvider } from './request.js';
import { describeMembership } from './status.js';
import { listPlans } from './store.js';

const countUpcomingBookings = async (db, providerId, now) =>
    (
        await db.row("SELECT count(*) FROM bookings WHERE provider_id = $1 AND ends_at > $2 AND status = 'confirmed'", [
            providerId,
            now,
        ])
    ).count;

/** The decision that the request itself would get, with the status before and after it. */
export async function previewRequest(ctx, user, { action, ...input }) {
    const { db } = ctx;
    const { provider, membership } = await catchUp(ctx, (await billedProvider(db, user)).id);
    const now = ctx.clock.now();
    const plans = await listPlans(db);
    const before = asOf(membership, now);
    const decision = DECISIONS[action](before, input, { plans, now });
    const after = outcomeOf(decision, now);

    const target = action === 'cancel' ? undefined : configOf(plans, input.plan);
    const [wasGold, isGold] = [before.plan === 'gold', input.plan === 'gold'];
    const slots = await countFutureSlots(db, provider.id, now);
    return {
        kind: decision.kind,
        chargeCents: decision.charge?.amountCents ?? 0,
        before: describeMembership(before, plans),
        after: describeMembership(after, plans),
        needsWebsite: Boolean(target) && isGold && !provider.websiteUrl,
        needsPayout: Boolean(target?.inAppBooking) && !provider.payoutReady,
        slotsClosing: target && isGold && !wasGold ? slots.open : 0,
        slotsToReview: target && wasGold && !isGold ? slots.closedByGold : 0,
        bookingsKept: await countUpcomingBookings(db, provider.id, now),
    };
}
