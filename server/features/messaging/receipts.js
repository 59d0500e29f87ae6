import { notFound } from '@packstring/rules/refusal';

import { tellMembers } from './tell.js';

/** A receipt covers the message and all that the recipient was sent before it in that thread. */
export async function markDelivered(ctx, user, { messageId }, origin) {
    const { senderId, ...receipt } = await ctx.db.row(
        `SELECT sender_id, id AS message_id, conversation_id, recipient_id, seq, delivered_at
         FROM mark_delivered($1, $2, $3)`,
        [user.id, messageId, ctx.clock.now()],
    );
    if (!senderId) throw notFound('Message');
    await tellMembers(ctx, [senderId], origin, 'message:delivered', receipt);
    return receipt;
}

/** The reader's other devices hear of it too, and clear their badges. */
export async function markRead(ctx, user, { conversationId, seq }, origin) {
    const readAt = ctx.clock.now();
    const { sender, readSeq, noticeRead } = await ctx.db.row('SELECT * FROM mark_read($1, $2, $3, $4)', [
        user.id,
        conversationId,
        seq,
        readAt,
    ]);
    if (!sender) throw notFound('Conversation');
    const receipt = { conversationId, recipientId: user.id, seq: readSeq, readAt };
    await tellMembers(ctx, [sender, user.id], origin, 'thread:read', receipt);
    if (noticeRead) ctx.live.changed('notices', { userId: user.id });
    return receipt;
}
