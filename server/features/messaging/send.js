import { LIMITS } from '@packstring/rules/limits';
import { conflict, forbidden, notFound, signedOut, tooFast } from '@packstring/rules/refusal';

import { assertOwnPhotos, shareWith } from '../photos/index.js';
import { tellMembers } from './tell.js';

const REFUSALS = {
    signed_out: signedOut,
    not_found: () => notFound('Conversation'),
    account_deleted: () => conflict('account_deleted', 'This account was deleted.'),
    blocked_by_you: () => forbidden('blocked', 'Unblock this person to write to them.'),
    blocked: () => forbidden('blocked', 'You cannot send messages in this conversation.'),
    rate_limited: (retryAt) =>
        tooFast('rate_limited', `You can send ${LIMITS.messagesPerHour} messages an hour.`, retryAt),
};

async function store(db, user, { conversationId, clientId, body, photoUrl }, now) {
    const { outcome, retryAt, notified, ...message } = await db.row(
        'SELECT outcome, retry_at, notified, (message).* FROM send_message($1, $2, $3, $4, $5, $6, $7)',
        [user.id, conversationId, clientId, body ?? '', photoUrl, LIMITS.messagesPerHour, now],
    );
    if (REFUSALS[outcome]) throw REFUSALS[outcome](retryAt);
    return { message, notified, isNew: outcome === 'stored' };
}

const storeWithPhoto = (db, user, input, now) =>
    db.transaction(async (tx) => {
        const sent = await store(tx, user, input, now);
        if (sent.isNew) {
            await assertOwnPhotos(tx, user.id, [input.photoUrl], 'photoUrl');
            await shareWith(tx, input.photoUrl, sent.message.recipientId);
        }
        return sent;
    });

/** Stores the message, then emits it. A resend gives the stored one and emits nothing. */
export async function sendMessage(ctx, user, input, origin) {
    const save = input.photoUrl ? storeWithPhoto : store;
    const { message, notified, isNew } = await save(ctx.db, user, input, ctx.clock.now());
    if (isNew) await tellMembers(ctx, [message.recipientId, user.id], origin, 'message:new', message);
    if (notified) ctx.live.changed('notices', { userId: message.recipientId });
    return { message };
}
