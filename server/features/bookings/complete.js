import { AUTO_COMPLETE_AFTER } from '@packstring/rules/bookingStates';
import { after } from '@packstring/rules/durations';

export async function completeFinishedBookings({ db, live }, now) {
    const completed = await db.rows(
        `UPDATE bookings SET status = 'completed', completed_at = $1,
            history = history || history_entry('completed', 'system', $1)
         WHERE id = ANY (ARRAY(
            SELECT id FROM bookings WHERE status = 'confirmed' AND ends_at <= $2
            LIMIT 500 FOR NO KEY UPDATE SKIP LOCKED))
         RETURNING hunter_id, provider_id`,
        [now, after(now, -AUTO_COMPLETE_AFTER)],
    );
    for (const { hunterId, providerId } of completed) live.changed('bookings', { userId: hunterId, providerId });
    return completed.length;
}
