import pMap from 'p-map';

import { claimDueCharges, GATEWAY_CONCURRENCY, lookUpCharge } from '../payments/index.js';
import { settleCharge } from './settle.js';

/** Finds out what became of attempts that are pending or whose answer was lost. It never sends a charge. */
export async function recheckBookingCharges(ctx, now) {
    const charges = await claimDueCharges(ctx.db, 'booking', now);
    async function recheck(charge) {
        const answer = await lookUpCharge(ctx, charge, now);
        if (answer.outcome === 'success') await settleCharge(ctx, charge, answer.paymentRef);
        else if (answer.outcome === 'failure') ctx.live.changed('bookings', { userId: charge.payerId });
    }
    await pMap(charges, recheck, { concurrency: GATEWAY_CONCURRENCY, stopOnError: false });
    return charges.length;
}
