import { useEffect } from 'react';

import { confirmDelivery, receiveMessage, receiveReceipt, resendInterrupted } from '../api/chat';
import { useUnread } from '../api/conversations';
import { useSocketConnected, useSocketEvent } from './useSocket';

/**
 * The number of unread messages, for the Inbox tab. It is mounted for as long as someone is signed in, so it also
 * keeps the threads live, confirms what has arrived and sends what was cut off.
 */
export function useInboxBadge() {
    const connected = useSocketConnected();
    const { count = 0, undelivered } = useUnread().data ?? {};

    useSocketEvent('message:new', receiveMessage);
    useSocketEvent('message:delivered', receiveReceipt);
    useSocketEvent('thread:read', receiveReceipt);

    useEffect(() => {
        if (connected) undelivered?.forEach(confirmDelivery);
    }, [connected, undelivered]);

    useEffect(() => {
        if (connected) resendInterrupted();
    }, [connected]);

    return count;
}
