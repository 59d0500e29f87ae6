import { LIMITS } from './limits.js';
import { formatCents, shareOf } from './money.js';
import { invalid } from './refusal.js';

export const PRICE_UNITS = ['day', 'person', 'item', 'flat'];

/** Per person and per item, `quantity` sets the price and the places. Otherwise it only tells the party's size. */
export const isPricedByQuantity = (priceUnit) => priceUnit === 'person' || priceUnit === 'item';

export const placesPerSlot = (priceUnit, quantity) => (isPricedByQuantity(priceUnit) ? quantity : 1);

export const rateOf = (service, slot) => slot.rateCents ?? service.priceCents;

/** Prices both the preview and the purchase: one line for each slot, earliest first. */
export function quote({ service, slots, quantity }) {
    const places = placesPerSlot(service.priceUnit, quantity);
    const lines = [...slots]
        .sort((one, other) => new Date(one.start) - new Date(other.start))
        .map((slot) => {
            const rateCents = rateOf(service, slot);
            const { id: slotId, start, end } = slot;
            return { slotId, start, end, quantity: places, rateCents, amountCents: rateCents * places };
        });
    return { lines, places, subtotalCents: lines.reduce((sum, line) => sum + line.amountCents, 0) };
}

/** The refusal that an order would meet whatever the calendar holds, or null. */
export function orderProblem({ service, slots, quantity }) {
    if (service.priceUnit !== 'day' && slots.length > 1) {
        return invalid('slotIds', 'This service is booked one slot at a time.');
    }
    if (service.maxPartySize && quantity > service.maxPartySize) {
        return invalid('quantity', `This service takes at most ${service.maxPartySize} in one booking.`);
    }
    if (quote({ service, slots, quantity }).subtotalCents < LIMITS.minSubtotalCents) {
        return invalid('quantity', `The smallest booking is ${formatCents(LIMITS.minSubtotalCents)}.`);
    }
    return null;
}

/** `plan` is a PlanConfig row. */
export const platformFee = (subtotalCents, plan) => plan.flatFeeCents + shareOf(subtotalCents, plan.percentBps, 10_000);
