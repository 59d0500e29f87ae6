import { SECOND } from '@packstring/rules/durations';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { API_URL } from './address';

/** "Online" means that our server answers: one bar of signal in a canyon is not a connection. */
export function watchConnectivity() {
    NetInfo.configure({
        reachabilityUrl: `${API_URL}/health`,
        reachabilityTest: async (response) => response.ok,
        reachabilityShortTimeout: 3 * SECOND,
        useNativeReachability: false,
    });
    const stopNetwork = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Both are null while a check is under way.
        if (isConnected === false || isInternetReachable === false) onlineManager.setOnline(false);
        else if (isInternetReachable) onlineManager.setOnline(true);
    });
    const appState = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => {
        stopNetwork();
        appState.remove();
    };
}
