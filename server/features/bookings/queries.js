import { notFound } from '@packstring/rules/refusal';

export const readBooking = (db, bookingId) => db.row('SELECT * FROM booking_details WHERE id = $1', [bookingId]);

/** The booking and the caller's `side` of it. To anyone else it does not exist. */
export async function findBooking(db, user, bookingId) {
    const booking = await readBooking(db, bookingId);
    if (booking?.hunterId === user.id) return { booking, side: 'hunter' };
    if (booking?.providerUserId === user.id) return { booking, side: 'provider' };
    throw notFound('Booking');
}

/** Call `lockCalendar` first. The read is a statement of its own, so that it sees all that the last holder wrote. */
export async function lockBooking(tx, bookingId) {
    await tx.rows('SELECT FROM bookings WHERE id = $1 FOR NO KEY UPDATE', [bookingId]);
    return readBooking(tx, bookingId);
}

/** Tells both sides' apps, and whoever watches the calendar. */
export function announceBooking({ live }, { hunterId, providerId }) {
    live.changed('bookings', { userId: hunterId, providerId });
    live.changed('calendar', { providerId });
}

export async function notifyOfBooking(ctx, tx, booking, side, kind) {
    await tx.rows('SELECT add_booking_notice(booking_details, $2, $3, $4) FROM booking_details WHERE id = $1', [
        booking.id,
        side,
        kind,
        ctx.clock.now(),
    ]);
    const userId = side === 'hunter' ? booking.hunterId : booking.providerUserId;
    tx.afterCommit(() => ctx.live.changed('notices', { userId }));
}
