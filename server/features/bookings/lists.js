import { spanOfDates } from '@packstring/rules/localTime';

import { PAGE_SIZE, toPage } from '../../http/paging.js';
import { presentBooking } from './present.js';

const FAR = 1e14;

// A cursor is a time in ms and a sequence number, bound as $3 and $4. Lists by insertion leave the time at 0.
const NEWEST_FIRST = { sql: 'seq DESC', after: 'seq < $4', first: [0, FAR], timeOf: () => 0 };
const SOONEST_FIRST = {
    sql: 'starts_at, seq',
    after: '(starts_at, seq) > ($3, $4)',
    first: [0, 0],
    timeOf: (booking) => booking.start,
};
const LATEST_FIRST = {
    sql: 'ends_at DESC, seq DESC',
    after: 'ends_at <= $3 AND (ends_at, seq) < ($3, $4)',
    first: [FAR, 0],
    timeOf: (booking) => booking.end,
};

const LIVE_HOLD = "status = 'held' AND hold_expires_at > $2";
const ENDED = "status IN ('completed', 'canceled', 'refunded')";
const DEAD_HOLD = "(status = 'held' AND hold_expires_at <= $2 OR status = 'failed' AND failure <> 'replaced')";

const LISTS = {
    hunter: {
        all: ['true', NEWEST_FIRST],
        unpaid: [`paid_at IS NULL AND ${LIVE_HOLD}`, NEWEST_FIRST],
        upcoming: ["status = 'confirmed'", SOONEST_FIRST],
        past: [`${ENDED} OR ${DEAD_HOLD}`, LATEST_FIRST],
    },
    provider: {
        all: ['true', NEWEST_FIRST],
        incoming: [
            `status IN ('held', 'confirmed') AND opened_at IS NULL AND (status = 'confirmed' OR ${LIVE_HOLD})`,
            NEWEST_FIRST,
        ],
        upcoming: ["status = 'confirmed'", SOONEST_FIRST],
        past: [ENDED, LATEST_FIRST],
    },
};

/** A page of one side's bookings. `ownerId` is the hunter's user id or the provider's id. */
export async function listBookings({ db, clock }, side, ownerId, { when = 'all', cursor }) {
    const now = clock.now();
    const [filter, order] = LISTS[side][when];
    const [time, seq] = cursor ?? order.first;
    const rows = await db.rows(
        `SELECT * FROM booking_details WHERE id = ANY (ARRAY(
            SELECT id FROM bookings
            WHERE num_nonnulls($2::timestamptz, $3::timestamptz) = 2 -- gives these a type in lists that ignore them
                AND ${side}_id = $1 AND (${filter}) AND ${order.after}
            ORDER BY ${order.sql} LIMIT ${PAGE_SIZE + 1}))
         ORDER BY ${order.sql}`,
        [ownerId, now, new Date(time), seq],
    );
    return toPage(rows, {
        placeOf: (booking) => [order.timeOf(booking), booking.seq],
        present: (booking) => presentBooking(booking, side, now),
    });
}

/** Who is coming: every booking with a place on a slot that overlaps the provider's local dates. */
export async function bookingsOnDates({ clock }, db, provider, { from, to }) {
    const { start, end } = spanOfDates(from, to, provider.timeZone);
    return db.rows(
        `SELECT * FROM booking_details
         WHERE provider_id = $1 AND ends_at > $3 AND starts_at < $4
            AND (status IN ('confirmed', 'completed') OR ${LIVE_HOLD})
            AND EXISTS (SELECT FROM jsonb_array_elements(lines) line
                WHERE (line ->> 'end')::timestamptz > $3 AND (line ->> 'start')::timestamptz < $4)
         ORDER BY starts_at, seq`,
        [provider.id, clock.now(), start, end],
    );
}
