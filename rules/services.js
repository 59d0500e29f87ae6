import { LIMITS } from './limits.js';
import { formatCents } from './money.js';

export const MAX_SERVICES = 100;

/** Why a price cannot be saved, or null. A flat price is the whole subtotal, so it must reach the smallest booking. */
export function priceProblem({ priceUnit, priceCents }) {
    if (priceUnit !== 'flat' || priceCents >= LIMITS.minSubtotalCents) return null;
    return `A flat price is at least ${formatCents(LIMITS.minSubtotalCents, { short: true })}, the smallest booking.`;
}
