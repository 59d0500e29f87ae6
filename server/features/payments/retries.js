/** How many gateway calls a sweep makes at once. */
export const GATEWAY_CONCURRENCY = 8;

/** SQL for the next try at time `$1`: quick at first, and slower as the row ages. */
export const NEXT_TRY = `$1::timestamptz
    + least(greatest(($1::timestamptz - created_at) / 10, interval '3 seconds'), interval '1 hour')`;

/** Brings every open question for the gateway forward to now. */
export async function hurryGatewayChecks(db, now) {
    await db.rows('UPDATE charges SET check_at = $1 WHERE check_at > $1', [now]);
    await db.rows('UPDATE refunds SET retry_at = $1 WHERE retry_at > $1', [now]);
}
