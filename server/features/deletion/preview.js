import { refundIfCanceled } from '@packstring/rules/bookingStates';

import { openBookingsOf } from './queries.js';

export async function previewDeletion({ db, clock }, user) {
    const now = clock.now();
    const paid = (await openBookingsOf(db, user.id, now)).filter(({ paidAt }) => paidAt);
    const business = await db.row(
        "SELECT business_name AS name, subscription_status <> 'canceled' AS has_plan FROM providers WHERE user_id = $1",
        [user.id],
    );
    return {
        business: business ?? null,
        bookings: paid.map((booking) => ({
            id: booking.id,
            side: booking.side,
            serviceTitle: booking.serviceTitle,
            start: booking.start,
            timeZone: booking.timeZone,
            subtotalCents: booking.subtotalCents,
            refundCents: refundIfCanceled(booking, booking.side, now),
        })),
    };
}
