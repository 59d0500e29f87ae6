import { describeNotice } from '@packstring/rules/notices';
import { notFound } from '@packstring/rules/refusal';

import { PAGE_SIZE, toPage } from '../../http/paging.js';

function present(notice) {
    const { id, kind, createdAt, readAt } = notice;
    return { id, kind, createdAt, readAt, ...describeNotice(notice) };
}

export async function listNotices({ db }, user, { cursor: [before] = [Number.MAX_SAFE_INTEGER] }) {
    const rows = await db.rows('SELECT * FROM notices WHERE user_id = $1 AND seq < $2 ORDER BY seq DESC LIMIT $3', [
        user.id,
        before,
        PAGE_SIZE + 1,
    ]);
    return toPage(rows, { placeOf: ({ seq }) => [seq], present });
}

/** Stops at `id`, so that a notice which arrived after the list was drawn stays unread. */
export async function markNoticesRead({ db, clock, live }, user, { id, andEarlier }) {
    const newest = await db.row('SELECT seq FROM notices WHERE id = $1 AND user_id = $2', [id, user.id]);
    if (!newest) throw notFound('Notice');
    await db.rows('UPDATE notices SET read_at = $3 WHERE user_id = $1 AND seq BETWEEN $4 AND $2 AND read_at IS NULL', [
        user.id,
        newest.seq,
        clock.now(),
        andEarlier ? 0 : newest.seq,
    ]);
    live.changed('notices', { userId: user.id });
}
