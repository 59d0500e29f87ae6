import { toLocalMonth } from '@packstring/rules/localTime';
import { platformFee } from '@packstring/rules/pricing';

import { sendRefund } from '../payments/index.js';
import { readBooking } from './queries.js';

/** The fee of the plan that the attempt recorded when it began. */
export const feeOf = (charge) => platformFee(charge.amountCents, charge.terms);

/** Acts on a successful charge: confirms the booking, or returns the money if the hold died first. */
export async function settleCharge(ctx, charge, paymentRef) {
    const { db, clock, live } = ctx;
    const now = clock.now();
    const booking = await db.row('SELECT * FROM settle_booking_charge($1, $2, $3, $4, $5, $6, $7)', [
        charge.bookingId,
        charge.id,
        paymentRef,
        charge.terms.plan,
        feeOf(charge),
        toLocalMonth(now, charge.terms.timeZone),
        now,
    ]);
    const bothSides = { userId: booking.hunterId, providerId: booking.providerId };
    live.changed('bookings', bothSides);
    live.changed('notices', bothSides);
    if (booking.refundState !== 'owed') return booking;
    await sendRefund(ctx, charge.id);
    return readBooking(db, booking.id);
}
