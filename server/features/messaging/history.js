import { notFound } from '@packstring/rules/refusal';

import { PAGE_SIZE, toPage } from '../../http/paging.js';

/** The id of the thread's other member. To anyone but its two members, a thread does not exist. */
export async function otherMemberOf(db, user, conversationId) {
    const other = await db.row(
        `SELECT CASE hunter_id WHEN $2 THEN pro_id ELSE hunter_id END AS id FROM conversations
         WHERE id = $1 AND $2 IN (hunter_id, pro_id)`,
        [conversationId, user.id],
    );
    if (!other) throw notFound('Conversation');
    return other.id;
}

/** Newest first. With `after`, only the messages that followed the one with that `seq`. */
export async function listMessages({ db }, user, { conversationId, cursor, after = 0 }) {
    await otherMemberOf(db, user, conversationId);
    const messages = await db.rows(
        `SELECT * FROM messages WHERE conversation_id = $1 AND seq > $2 AND seq < $3::bigint
         ORDER BY seq DESC LIMIT ${PAGE_SIZE + 1}`,
        [conversationId, after, cursor?.[0] ?? Number.MAX_SAFE_INTEGER],
    );
    return toPage(messages, { placeOf: ({ seq }) => [seq] });
}
