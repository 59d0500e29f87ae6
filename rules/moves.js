import { refundDeadlineFor } from './bookingStates.js';
import { earliest } from './holds.js';
import { invalid } from './refusal.js';

/** Why the booking cannot move to these slots whatever the calendar holds, or null. */
export function moveProblem(booking, slotIds) {
    const count = booking.slotIds.length;
    if (slotIds.length !== count) return invalid('slotIds', `Choose ${count} ${count === 1 ? 'slot' : 'slots'}.`);
    if (slotIds.every((id) => booking.slotIds.includes(id))) return invalid('slotIds', 'Choose other dates.');
    return null;
}

/** Each line keeps its amount, whatever the new slot's rate. `slots` come earliest first. */
export const movedLines = (booking, slots) =>
    slots.map(({ id, start, end }, index) => ({ ...booking.lines[index], slotId: id, start, end }));

/** The earlier deadline applies, so that moving never buys more time to cancel. */
export const deadlineAfterMove = (booking, start) => earliest([booking.refundDeadline, refundDeadlineFor(start)]);
