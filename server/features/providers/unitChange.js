import { LIMITS } from '@packstring/rules/limits';
import { conflict } from '@packstring/rules/refusal';
import { priceProblem } from '@packstring/rules/services';

const refuse = (code, message) => conflict(code, message, { fields: { priceUnit: message } });

/** The unit decides how places are counted and which blocks are allowed, so it must suit all that lies ahead. */
export async function assertCanChangeUnit(tx, { id, providerId, priceUnit }, now) {
    const { isBooked, hasLongBlock, lowestRateCents } = await tx.row(
        `SELECT
            EXISTS (
                SELECT FROM bookings WHERE provider_id = $2 AND service_id = $1 AND ends_at > $3
                    AND (status IN ('paid', 'confirmed') OR status = 'held' AND hold_expires_at > $3)
            ) AS is_booked,
            -- The day on which clocks go back has 25 hours.
            bool_or(ends_at - starts_at > interval '25 hours') AS has_long_block,
            min(rate_cents) AS lowest_rate_cents
         FROM slots WHERE service_id = $1 AND ends_at > $3`,
        [id, providerId, now],
    );
    if (isBooked) {
        throw refuse(
            'unit_locked',
            'The unit cannot change while this service has upcoming bookings. Add a new service.',
        );
    }
    if (priceUnit === 'day' && hasLongBlock) {
        throw refuse(
            'blocks_do_not_fit',
            'A per-day block lasts at most a day. Shorten or delete the longer blocks first.',
        );
    }
    const problem = priceProblem({ priceUnit, priceCents: lowestRateCents ?? LIMITS.minSubtotalCents });
    if (problem) throw refuse('blocks_do_not_fit', `${problem} Some blocks of this service have a lower rate.`);
}
