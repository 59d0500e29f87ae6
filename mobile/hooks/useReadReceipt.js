import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { confirmRead } from '../api/chat';
import { useSocketConnected } from './useSocket';

const isAppInFront = () => focusManager.isFocused();

/** Marks the other member's `messages`, newest first, as read while the thread is really on screen. */
export function useReadReceipt({ id, other, unread }, messages) {
    const connected = useSocketConnected();
    const focused = useIsFocused();
    const inFront = useSyncExternalStore(focusManager.subscribe, isAppInFront);
    const newest = messages.find((message) => message.senderId === other.id);
    // What is unread may lie further back than the loaded messages.
    const hasUnread = newest ? !newest.readAt : unread > 0;
    const seq = messages[0]?.seq;
    useEffect(() => {
        if (hasUnread && connected && focused && inFront) confirmRead(id, seq);
    }, [id, seq, hasUnread, connected, focused, inFront]);
}
