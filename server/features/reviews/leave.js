import { conflict, notFound } from '@packstring/rules/refusal';

import { lockCalendar } from '../calendar/index.js';
import { readReview } from './read.js';

/** One for each booking that was ever completed. A second one changes nothing and gives the first. */
export async function leaveReview(ctx, user, { bookingId, rating, text }) {
    await ctx.db.transaction(async (tx) => {
        // The user's lock keeps a review from slipping in behind the deletion of its author.
        const booking = await tx.row(
            `SELECT provider_id, completed_at FROM bookings JOIN users ON users.id = hunter_id
             WHERE bookings.id = $1 AND hunter_id = $2 AND users.deleted_at IS NULL FOR SHARE OF users`,
            [bookingId, user.id],
        );
        if (!booking) throw notFound('Booking');
        if (!booking.completedAt)
            throw conflict('not_completed', 'You can leave a review once the booking is completed.');

        // The recount needs the provider's lock, which comes before the booking's.
        await lockCalendar(ctx, tx, booking.providerId);
        await tx.rows(
            `INSERT INTO reviews (booking_id, provider_id, hunter_id, rating, text, created_at)
             VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (booking_id) DO NOTHING`,
            [bookingId, booking.providerId, user.id, rating, text || null, ctx.clock.now()],
        );
        tx.afterCommit(() => {
            ctx.live.changed('profile', { providerId: booking.providerId });
            ctx.live.changed('bookings', { providerId: booking.providerId, userId: user.id });
        });
    });
    return readReview(ctx, user, { bookingId });
}
