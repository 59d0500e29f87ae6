import { otherMemberOf } from './history.js';
import { readConversation } from './inbox.js';

const BLOCK = 'INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING';
const UNBLOCK = 'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2';

/** A block stops messages both ways, and only its maker can lift it. */
export async function setBlocked(ctx, user, { conversationId, blocked }) {
    const members = [user.id, await otherMemberOf(ctx.db, user, conversationId)];
    await ctx.db.rows(blocked ? BLOCK : UNBLOCK, members);
    for (const userId of members) ctx.live.changed('conversations', { userId });
    return readConversation(ctx, user, { conversationId });
}
