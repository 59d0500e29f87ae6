import { notFound } from '@packstring/rules/refusal';

import { PAGE_SIZE, toPage } from '../../http/paging.js';

const PREVIEW_LENGTH = 140;

const unreadBy = (member) =>
    `(SELECT count(*) FROM messages WHERE recipient_id = ${member} AND conversation_id = thread.id AND read_at IS NULL)`;

/** The threads that `source` selects, as the user $1 sees them at the time $2. */
const describe = (source) => `
    SELECT thread.*, ${unreadBy('thread.hunter_id')} AS unread_hunter, ${unreadBy('thread.pro_id')} AS unread_pro,
        business_name, photos[1] AS business_photo, coalesce(listed_until > $2, false) AS listed,
        other.display_name, thread_closed_by($1, other) AS closed_by,
        (SELECT json_build_object('senderId', sender_id, 'body', left(body, ${PREVIEW_LENGTH}), 'photoUrl', photo_url)
         FROM messages WHERE conversation_id = thread.id ORDER BY seq DESC LIMIT 1) AS last_message
    FROM (${source}) AS thread
    JOIN providers ON providers.id = thread.provider_id
    JOIN users AS other ON other.id = CASE thread.hunter_id WHEN $1 THEN thread.pro_id ELSE thread.hunter_id END`;

const pageOfSide = (member) => `(
    SELECT * FROM conversations WHERE ${member} = $1 AND (last_message_at, turn) < ($3, $4) AND last_seq >= $5
    ORDER BY last_message_at DESC, turn DESC LIMIT ${PAGE_SIZE + 1})`;

const ONE = describe('SELECT * FROM conversations WHERE id = $3 AND $1 IN (hunter_id, pro_id)');

const PAGE = `${describe(`
    ${pageOfSide('hunter_id')} UNION ALL ${pageOfSide('pro_id')}
    ORDER BY last_message_at DESC, turn DESC LIMIT ${PAGE_SIZE + 1}`)}
    ORDER BY last_message_at DESC, turn DESC`;

function otherMember(thread, isHunter) {
    const id = isHunter ? thread.proId : thread.hunterId;
    if (thread.closedBy === 'account_deleted') return { id, name: null, photoUrl: null, hasProfile: false };
    if (!isHunter) return { id, name: thread.displayName, photoUrl: null, hasProfile: false };
    return { id, name: thread.businessName, photoUrl: thread.businessPhoto, hasProfile: thread.listed };
}

function present(thread, user) {
    const { id, hunterId, providerId, lastMessageAt, unreadHunter, unreadPro, lastMessage, closedBy } = thread;
    const isHunter = hunterId === user.id;
    return {
        id,
        hunterId,
        providerId,
        lastMessageAt,
        unreadHunter,
        unreadPro,
        side: isHunter ? 'hunter' : 'provider',
        unread: isHunter ? unreadHunter : unreadPro,
        other: otherMember(thread, isHunter),
        lastMessage,
        closedBy,
    };
}

export async function readConversation({ db, clock }, user, { conversationId }) {
    const thread = await db.row(ONE, [user.id, clock.now(), conversationId]);
    if (!thread) throw notFound('Conversation');
    return present(thread, user);
}

/** Both of the user's sides in one list, latest message first. `started` leaves out threads in which nobody wrote. */
export async function listConversations({ db, clock }, user, { cursor, started }) {
    const before = cursor ? [new Date(cursor[0]), cursor[1]] : ['infinity', 0];
    const threads = await db.rows(PAGE, [user.id, clock.now(), ...before, started ? 1 : 0]);
    return toPage(threads, {
        placeOf: ({ lastMessageAt, turn }) => [lastMessageAt, turn],
        present: (thread) => present(thread, user),
    });
}

/** `undelivered` has the newest such message of each thread: a receipt for it covers the earlier ones. */
export const countUnread = ({ db }, user) =>
    db.row(
        `WITH unread AS (
            SELECT id, conversation_id, seq, delivered_at FROM messages WHERE recipient_id = $1 AND read_at IS NULL
         )
         SELECT count(*), ARRAY(
            SELECT DISTINCT ON (conversation_id) id::text FROM unread WHERE delivered_at IS NULL
            ORDER BY conversation_id, seq DESC
         ) AS undelivered FROM unread`,
        [user.id],
    );
