import { LIMITS } from './limits.js';
import { formatCents } from './money.js';
import { isPricedByQuantity, platformFee, quote } from './pricing.js';

export const MAX_SERVICES = 100;

/** Why a price cannot be saved, or null. A flat price is the whole subtotal, so it must reach the smallest booking. */
export function priceProblem({ priceUnit, priceCents }) {
    if (priceUnit !== 'flat' || priceCents >= LIMITS.minSubtotalCents) return null;
    return `A flat price is at least ${formatCents(LIMITS.minSubtotalCents, { short: true })}, the smallest booking.`;
}

const TYPICAL_COUNT = { day: 3, person: 2, item: 2, flat: 1 };

/**
 * A typical booking at this price, to show while it is typed: `count` days, people or items, of which `fewest` reach
 * the smallest booking. `plan` is a PlanConfig row.
 */
export function workedExample({ priceUnit, priceCents, maxPartySize }, plan) {
    const byQuantity = isPricedByQuantity(priceUnit);
    const fewest = Math.ceil(LIMITS.minSubtotalCents / priceCents);
    const count = Math.max(fewest, Math.min(TYPICAL_COUNT[priceUnit], (byQuantity && maxPartySize) || Infinity));
    const slots = Array(byQuantity ? 1 : count).fill({ start: 0 });
    const { subtotalCents } = quote({ service: { priceUnit, priceCents }, slots, quantity: count });
    const feeCents = platformFee(subtotalCents, plan);
    return { count, fewest, subtotalCents, feeCents, netCents: subtotalCents - feeCents };
}
