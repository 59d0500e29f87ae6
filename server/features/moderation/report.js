import { after, DAY } from '@packstring/rules/durations';
import { forbidden, notFound, signedOut, tooFast } from '@packstring/rules/refusal';

const REPORTS_PER_DAY = 20;

/** Each finds the record $1 for the reporter $2, with the person whom the report is about. */
const SUBJECTS = {
    thread: {
        name: 'Conversation',
        lookup: `SELECT id AS conversation_id, provider_id,
                    CASE hunter_id WHEN $2 THEN pro_id ELSE hunter_id END AS reported_id
                 FROM conversations WHERE id = $1 AND $2 IN (hunter_id, pro_id)`,
    },
    // Hiding a profile does not shield it from a report.
    profile: {
        name: 'Provider',
        lookup: `SELECT id AS provider_id, user_id AS reported_id, user_id = $2 AS is_own
                 FROM providers WHERE id = $1 AND deleted_at IS NULL`,
    },
    booking: {
        name: 'Booking',
        lookup: `SELECT id AS booking_id, provider_id,
                    CASE hunter_id WHEN $2 THEN provider_user_id ELSE hunter_id END AS reported_id
                 FROM booking_details WHERE id = $1 AND $2 IN (hunter_id, provider_user_id)`,
    },
};

const REPORT = 'id, kind, reason, details, created_at';

async function assertUnderDailyLimit(tx, user, now) {
    const oldest = await tx.row(
        `SELECT created_at FROM reports WHERE reporter_id = $1 AND created_at > $2
         ORDER BY created_at DESC OFFSET ${REPORTS_PER_DAY - 1} LIMIT 1`,
        [user.id, after(now, -DAY)],
    );
    if (oldest) {
        throw tooFast('rate_limited', `You can send ${REPORTS_PER_DAY} reports a day.`, after(oldest.createdAt, DAY));
    }
}

/** Stores a report for the administrator, and hides nothing. The same words again give the report that is open. */
export const fileReport = ({ db, clock }, user, { kind, id, reason, details }) =>
    db.transaction(async (tx) => {
        const reporter = await tx.row('SELECT id FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE', [
            user.id,
        ]);
        if (!reporter) throw signedOut();
        const subject = await tx.row(SUBJECTS[kind].lookup, [id, user.id]);
        if (!subject) throw notFound(SUBJECTS[kind].name);
        if (subject.isOwn) throw forbidden('own_business', 'You cannot report your own business.');

        const words = [user.id, kind, reason, details ?? ''];
        const open = await tx.row(
            `SELECT ${REPORT} FROM reports WHERE (reporter_id, kind, reason, details) = ($1, $2, $3, $4)
                AND coalesce(conversation_id, booking_id, provider_id) = $5 AND closed_at IS NULL`,
            [...words, id],
        );
        if (open) return open;

        await assertUnderDailyLimit(tx, user, clock.now());
        return tx.row(
            `INSERT INTO reports
                (reporter_id, kind, reason, details, reported_id, provider_id, conversation_id, booking_id, created_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING ${REPORT}`,
            [...words, subject.reportedId, subject.providerId, subject.conversationId, subject.bookingId, clock.now()],
        );
    });
