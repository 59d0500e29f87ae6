import { shareOf } from './money.js';

/** What each plan costs in an average month, given `salesCents` and `bookings` in all over `months`. */
export const monthlyCosts = (plans, { salesCents, bookings, months = 1 }) =>
    plans.map(({ plan, monthlyCents, flatFeeCents, percentBps, inAppBooking }) => {
        const feeCents = shareOf(bookings * flatFeeCents + shareOf(salesCents, percentBps, 10_000), 1, months);
        return { plan, inAppBooking, monthlyCents, feeCents, totalCents: monthlyCents + feeCents };
    });

/** The cheapest plan that takes bookings in the app, and how much less it costs than the next. A tie goes to the lower. */
export function bestInAppPlan(costs) {
    const [best, second] = costs.filter((cost) => cost.inAppBooking).sort((a, b) => a.totalCents - b.totalCents);
    return { ...best, runnerUp: second.plan, savingCents: second.totalCents - best.totalCents };
}

/** The monthly sales above which `higher` costs less than `lower`. Null when no one figure decides it. */
export function breakEvenCents(lower, higher) {
    const savedBps = lower.percentBps - higher.percentBps;
    const extraCents = higher.monthlyCents - lower.monthlyCents;
    if (savedBps <= 0 || extraCents <= 0 || lower.flatFeeCents !== higher.flatFeeCents) return null;
    return shareOf(extraCents, 10_000, savedBps);
}
