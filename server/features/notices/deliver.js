import { describeNotice } from '@packstring/rules/notices';

import { forgetDevice } from './devices.js';

const BATCH = 20;
const MOST_ATTEMPTS = 10;

/** Taking a delivery sets its next try (2, 4, 8… minutes on), so one that a crash cut short is not lost. */
const claimDue = (db, now) =>
    db.rows(
        `WITH claimed AS (
             UPDATE notice_deliveries
             SET attempts = attempts + 1, due_at = $1::timestamptz + interval '2 minutes' * power(2, attempts)
             WHERE id = ANY (ARRAY(
                 SELECT id FROM notice_deliveries WHERE due_at <= $1 ORDER BY due_at LIMIT $2 FOR UPDATE SKIP LOCKED))
             RETURNING *)
         SELECT claimed.*, kind, data, read_at, email, is_sample, platform, token
         FROM claimed JOIN notices ON notices.id = notice_id JOIN users ON users.id = notices.user_id
         LEFT JOIN devices USING (session_id)`,
        [now, BATCH],
    );

async function send({ db, mail, push }, delivery) {
    const { noticeId, sessionId, email, isSample, readAt, platform, token } = delivery;
    if (isSample || !email) return;
    const notice = describeNotice(delivery);
    if (!sessionId) {
        await mail?.send({ to: email, subject: notice.title, text: `${notice.body}\n\nOpen Packstring for details.` });
    } else if (!readAt && push?.platforms.includes(platform)) {
        const { tokenIsDead } = await push.send(platform, token, { id: noticeId, ...notice });
        if (tokenIsDead) await forgetDevice(db, token);
    }
}

async function attempt(ctx, delivery) {
    try {
        await send(ctx, delivery);
    } catch (error) {
        const { noticeId, attempts } = delivery;
        // A mail server's refusal quotes the address, so only its code is logged.
        ctx.log.warn({ noticeId, attempts, cause: error.code ?? error.message }, 'notice not delivered');
        if (attempts < MOST_ATTEMPTS) return;
    }
    await ctx.db.rows('DELETE FROM notice_deliveries WHERE id = $1', [delivery.id]);
}

/** With no channel set, nothing is kept to flood people on the day that one is. */
async function discardDue(db, now) {
    const discarded = await db.rows(
        `DELETE FROM notice_deliveries WHERE id = ANY (ARRAY(
             SELECT id FROM notice_deliveries WHERE due_at <= $1 LIMIT 1000 FOR UPDATE SKIP LOCKED)) RETURNING id`,
        [now],
    );
    return discarded.length;
}

export async function deliverNotices(ctx, now) {
    if (!ctx.mail && !ctx.push) return discardDue(ctx.db, now);
    const due = await claimDue(ctx.db, now);
    await Promise.all(due.map((delivery) => attempt(ctx, delivery)));
    return due.length;
}
