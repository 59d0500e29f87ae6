import moment from 'moment-timezone';

import { shareOf } from './money.js';

/** Lowest first: a move along this list is an upgrade. */
export const PLANS = ['bronze', 'silver', 'gold'];

export const isUpgrade = (from, to) => PLANS.indexOf(to) > PLANS.indexOf(from);

/** The row for `plan` among the PlanConfig rows. */
export const configOf = (plans, plan) => plans.find((config) => config.plan === plan);

/** Counting from the anchor, not from the last renewal, is what brings the 31st back after a short month. */
export function periodEndAfter(anchorAt, periodStart) {
    const [anchor, start] = [moment.utc(anchorAt), moment.utc(periodStart)];
    const monthsGone = (start.year() - anchor.year()) * 12 + start.month() - anchor.month();
    return anchor.add(monthsGone + 1, 'months').toDate();
}

export function upgradeCents({ highestCents, periodStart, periodEnd }, monthlyCents, now) {
    const length = periodEnd - periodStart;
    const left = Math.min(Math.max(periodEnd - now, 0), length);
    return shareOf(Math.max(monthlyCents - highestCents, 0), left, length);
}
