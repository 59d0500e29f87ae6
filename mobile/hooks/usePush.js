import Constants from 'expo-constants';
import { t } from 'i18next';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { api } from '../api/client';
import { openScreen } from '../app/navigation/navigationRef';
import { useSocketConnected } from './useSocket';

// Expo Go has no remote push, and on Android the library complains as soon as it loads there.
const Notifications = Constants.executionEnvironment === 'storeClient' ? null : require('expo-notifications');

const saveToken = ({ data }) => api.put('/push/device', { platform: Platform.OS, token: data });

/** Asks for permission once, and only where the server can push. */
async function register() {
    const { platforms } = await api.get('/push');
    if (!platforms.includes(Platform.OS)) return;
    // Android shows its permission question only once a channel exists.
    await Notifications.setNotificationChannelAsync('notices', {
        name: t('notices:channel'),
        importance: Notifications.AndroidImportance.HIGH,
    });
    let permission = await Notifications.getPermissionsAsync();
    if (permission.status === 'undetermined') permission = await Notifications.requestPermissionsAsync();
    if (permission.granted) await saveToken(await Notifications.getDevicePushTokenAsync());
}

function openTapped(response) {
    const { screen, params } = response?.notification.request.content.data ?? {};
    if (!screen) return;
    Notifications.clearLastNotificationResponse();
    openScreen(screen, params);
}

// The app works without push, and registers again at its next connection.
const ignore = () => {};

/** Registers for push and opens the screen of a tapped notice. Mounted for as long as someone is signed in. */
export function usePush() {
    const connected = useSocketConnected();

    useEffect(() => {
        if (Notifications && connected) register().catch(ignore);
    }, [connected]);

    useEffect(() => {
        if (!Notifications) return;
        openTapped(Notifications.getLastNotificationResponse());
        const listeners = [
            Notifications.addNotificationResponseReceivedListener(openTapped),
            Notifications.addPushTokenListener((token) => saveToken(token).catch(ignore)),
        ];
        return () => listeners.forEach((listener) => listener.remove());
    }, []);
}
