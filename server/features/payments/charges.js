import { after, DAY, SECOND } from '@packstring/rules/durations';

import { NEXT_TRY } from './retries.js';

// A request that timed out may still reach the gateway, so "never heard of it" is final only after this long.
const STRAGGLER_WINDOW = DAY;

/** `check_at` for a new row in `charges`: if no answer is recorded by then, a sweep looks the attempt up. */
export const firstCheckAt = (now) => after(now, 5 * SECOND);

const refuse = (db, charge, reason) =>
    db.rows(
        `UPDATE charges SET state = 'refused', refusal_reason = $2, check_at = NULL
         WHERE id = $1 AND state IN ('unknown', 'pending')`,
        [charge.id, reason],
    );

/** A success is left to the caller, who must commit it together with what it buys. */
async function recordUnlessSuccess(db, charge, answer) {
    if (answer.outcome === 'pending') {
        await db.rows("UPDATE charges SET state = 'pending' WHERE id = $1 AND state = 'unknown'", [charge.id]);
    } else if (answer.outcome === 'failure' && answer.reason !== 'unreachable') {
        await refuse(db, charge, answer.reason);
    }
    return answer;
}

/** Sends, or sends again, a committed row of `charges`. Never call it inside a transaction. */
export async function sendCharge({ db, gateway }, charge, bookingDetails) {
    const request = { key: charge.id, payerId: charge.payerId, amountCents: charge.amountCents, ...bookingDetails };
    return recordUnlessSuccess(db, charge, await gateway.charge(request));
}

/** Asks what became of a charge, without moving money. The outcome may also be `absent`. */
export async function lookUpCharge({ db, gateway }, charge, now) {
    const answer = await gateway.lookUp({ key: charge.id });
    if (answer.outcome === 'absent' && now >= after(charge.createdAt, STRAGGLER_WINDOW)) {
        await refuse(db, charge, 'unreachable');
    }
    return recordUnlessSuccess(db, charge, answer);
}

/** True for the one caller that may act on the success, in the same transaction. */
export async function markChargeSucceeded(tx, charge, paymentRef) {
    return (await tx.row('SELECT mark_charge_succeeded($1, $2) AS is_news', [charge.id, paymentRef])).isNews;
}

/** A batch of unresolved charges for `purpose` (`booking` or `plan`), each put off so that no other server takes it. */
export const claimDueCharges = (db, purpose, now) =>
    db.rows(
        `UPDATE charges SET check_at = ${NEXT_TRY}
         WHERE id = ANY (ARRAY(
            SELECT id FROM charges WHERE check_at <= $1 AND (booking_id IS NOT NULL) = $2
            ORDER BY check_at LIMIT 100 FOR NO KEY UPDATE SKIP LOCKED))
         RETURNING *`,
        [now, purpose === 'booking'],
    );
