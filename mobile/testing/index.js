import '../locales';

import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { arrangeAt, standinControls } from '../../server/testing/arrange';
import { queryClient } from '../api/queryClient';
import { Root } from '../Root';
import { useOverlays } from '../stores/overlays';
import { endSession, saveSession, useSession } from '../stores/session';

export { book, hold } from '../../server/testing/arrange';

/** Makes hunters and listed professionals on the stand-in that all test files share. */
export const arrange = arrangeAt(process.env.STANDIN_URL);
export const controls = standinControls(process.env.STANDIN_URL);

/** Starts the whole app, signed in `as` a client from `arrange`, and opened by the deep link to `path`. */
export async function openApp({ as, path } = {}) {
    if (as) await saveSession(as);
    useSession.setState(useSession.getInitialState());
    Linking.getInitialURL.mockResolvedValue(path ? `packstring:/${path}` : null);
    await renderAsync(<Root />);
    await screen.findAllByRole('heading');
}

/** Ends the app's process: only what it stored is left for the next `openApp`. */
export async function closeApp() {
    await cleanupAsync();
    queryClient.clear();
}

/** Of several controls with that name, presses the topmost, as in a dialog. */
export async function press(name, role = 'button') {
    fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export async function type(label, text) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Tells the running app that the signal has gone or is back. */
export function setSignal(reachable) {
    const [listener] = NetInfo.addEventListener.mock.lastCall;
    act(() => listener({ isConnected: reachable, isInternetReachable: reachable }));
}

// Answers from a real server come when they come, never inside an `act`.
beforeEach(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
    await closeApp();
    onlineManager.setOnline(true);
    useOverlays.setState(useOverlays.getInitialState());
    await endSession();
    await AsyncStorage.clear();
});
