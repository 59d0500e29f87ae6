import { SECOND } from '@packstring/rules/durations';
import { t } from 'i18next';

import { serverNow } from '../stores/clock';
import {
    addUnsent,
    changeDraft,
    clearDraft,
    draftOf,
    isBlank,
    removeUnsent,
    setFailure,
    useOutbox,
} from '../stores/outbox';
import { conversationKeys, fetchAgain, refreshOverview } from './conversations';
import { queryClient } from './queryClient';
import { socket } from './socket';

const PATIENCE = 15 * SECOND;

// After these, the server may or may not have the message, and sending it again is safe.
const INTERRUPTIONS = ['unreachable', 'unavailable'];

/** Resolves with the acknowledgement, which has an `error` also when none came. */
const ask = (event, payload) =>
    socket
        .timeout(PATIENCE)
        .emitWithAck(event, payload)
        .catch(() => ({ error: { code: 'unreachable', message: t('messages:thread.interrupted') } }));

/** Changes the pages of a thread in the cache. A fetch under way would undo that, so it starts again. */
function changePages(conversationId, change) {
    const queryKey = conversationKeys.messages(conversationId);
    queryClient.setQueryData(
        queryKey,
        (thread) =>
            thread && {
                ...thread,
                pages: thread.pages.map((page, index) => ({ ...page, items: change(page.items, index === 0) })),
            },
    );
    if (queryClient.isFetching({ queryKey })) fetchAgain(queryKey);
}

export function receiveMessage(message) {
    const queryKey = conversationKeys.messages(message.conversationId);
    const newestSeq = queryClient.getQueryData(queryKey)?.pages[0].items[0]?.seq ?? 0;
    if (message.seq > newestSeq) {
        changePages(message.conversationId, (items, isNewest) => (isNewest ? [message, ...items] : items));
    }
    if (message.seq > newestSeq + 1) fetchAgain(queryKey);
    refreshOverview();
}

/** A receipt has `deliveredAt` or `readAt`, for all that its recipient was sent up to `seq`. */
export function receiveReceipt({ conversationId, recipientId, seq, messageId, ...stamp }) {
    const isCovered = (message) => message.recipientId === recipientId && message.seq <= seq && !message.readAt;
    changePages(conversationId, (items) =>
        items.map((message) => (isCovered(message) ? { ...message, ...stamp } : message)),
    );
    if (stamp.readAt) refreshOverview();
}

export const confirmDelivery = (messageId) => socket.emit('message:delivered', { messageId });

export async function confirmRead(conversationId, seq) {
    const receipt = await ask('thread:read', { conversationId, seq });
    if (!receipt.error) receiveReceipt(receipt);
}

/** Sends an unsent message. The server stores each `clientId` once, however often it comes. */
export async function transmit({ conversationId, clientId, body, photoUrl }) {
    setFailure(clientId, null);
    const { message, error } = await ask('message:send', { conversationId, clientId, body, photoUrl });
    if (message) {
        receiveMessage(message);
        return removeUnsent(clientId);
    }
    setFailure(clientId, error);
    if (error.code !== 'rate_limited') return;

    useOutbox.setState({ resumesAt: error.retryAt });
    if (isBlank(draftOf(conversationId))) {
        changeDraft(conversationId, { body, photoUrl });
        removeUnsent(clientId);
    }
}

export function sendDraft(conversationId) {
    const { body, photoUrl } = draftOf(conversationId);
    const message = {
        conversationId,
        clientId: `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`,
        body: body.trim(),
        photoUrl,
        sentAt: serverNow().toISOString(),
    };
    if (isBlank(message)) return;
    addUnsent(message);
    clearDraft(conversationId);
    transmit(message);
}

/** Sends again, in their order, the messages that a lost connection or a closed app cut off. */
export async function resendInterrupted() {
    // The socket can connect before the outbox has been read from storage.
    if (!useOutbox.persist.hasHydrated()) await useOutbox.persist.rehydrate();
    for (const message of useOutbox.getState().unsent) {
        if (!message.failure || INTERRUPTIONS.includes(message.failure.code)) transmit(message);
    }
}
