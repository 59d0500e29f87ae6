import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { invalidate } from '../api/queryClient';
import { socket } from '../api/socket';

function subscribeToConnection(onChange) {
    socket.on('connect', onChange).on('disconnect', onChange);
    return () => socket.off('connect', onChange).off('disconnect', onChange);
}

export const useSocketConnected = () => useSyncExternalStore(subscribeToConnection, () => socket.connected);

export function useSocketEvent(event, listener) {
    const onEvent = useEffectEvent(listener);
    useEffect(() => {
        const relay = (...args) => onEvent(...args);
        socket.on(event, relay);
        return () => socket.off(event, relay);
    }, [event]);
}

/** Keeps `['calendar', …]` queries live for this provider while the calling screen is in front. */
export function useCalendarWatch(providerId) {
    const connected = useSocketConnected();
    const focused = useIsFocused();
    useEffect(() => {
        if (!providerId || !connected || !focused) return;
        socket.emit('calendar:watch', { providerId });
        // Places may have gone while another provider was being watched.
        invalidate('calendar');
    }, [providerId, connected, focused]);
}
