import { notFound } from '@packstring/rules/refusal';

import { findBooking } from './queries.js';

/** Takes a confirmed booking off the provider's incoming list. */
export async function markOpened({ db, clock, live }, user, bookingId) {
    const { booking, side } = await findBooking(db, user, bookingId);
    if (side !== 'provider') throw notFound('Booking');
    if (booking.openedAt || !booking.paidAt) return { booking, side };
    const openedAt = clock.now();
    await db.rows('UPDATE bookings SET opened_at = $2 WHERE id = $1', [bookingId, openedAt]);
    live.changed('bookings', { providerId: booking.providerId });
    return { booking: { ...booking, openedAt }, side };
}
