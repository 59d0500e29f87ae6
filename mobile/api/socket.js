import { SECOND } from '@packstring/rules/durations';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';

import { useSession } from '../stores/session';
import { API_URL } from './address';
import { api } from './client';
import { invalidate, queryClient } from './queryClient';

const RETRY_AFTER_REFUSAL = 5 * SECOND;

/** One socket for the life of the app, so listeners may be added at any time. It is connected while signed in. */
export const socket = io(API_URL, {
    autoConnect: false,
    transports: ['websocket'],
    reconnectionDelayMax: 15 * SECOND,
    auth: (send) => send({ token: useSession.getState().token }),
});

/** Connects, and keeps the cache fresh, until the returned function is called. */
export function connectSocket() {
    let retry;

    // Socket.IO does not come back by itself once the server has turned it away. A 401 here ends the session.
    function retryIfRefused() {
        if (socket.active) return;
        api.get('/me').catch(() => {});
        retry = setTimeout(() => socket.connect(), RETRY_AFTER_REFUSAL);
    }

    const listeners = Object.entries({
        // Events sent while there was no connection are lost, so whatever was read before may be stale.
        connect: () => queryClient.invalidateQueries(),
        changed: (topic) => invalidate(topic),
        connect_error: retryIfRefused,
        disconnect: () => {
            NetInfo.refresh();
            retryIfRefused();
        },
    });
    listeners.forEach(([event, listener]) => socket.on(event, listener));
    // Skips what is left of the backoff when the signal returns.
    const stopWatchingSignal = onlineManager.subscribe((online) => {
        if (online && socket.active && !socket.connected) socket.disconnect().connect();
    });
    socket.connect();

    return () => {
        listeners.forEach(([event, listener]) => socket.off(event, listener));
        stopWatchingSignal();
        clearTimeout(retry);
        socket.disconnect();
    };
}
