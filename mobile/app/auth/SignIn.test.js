import { after, DAY } from '@packstring/rules/durations';
import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import { setServerTime } from '../../stores/clock';
import { arrange, closeApp, openApp, press, type } from '../../testing';

const onExplore = () => screen.findByRole('tab', { name: 'Explore', selected: true });

test('a new hunter signs in, and the token in the secure store outlives the app', async () => {
    await openApp();
    await type('E-mail address', `${crypto.randomUUID()}@example.com`);
    await press('Send code');
    await type('Six-digit code', '123456');
    await press('Sign in');
    await screen.findByText('That code is wrong or has expired.');

    await type('Six-digit code', '000000');
    await press('Sign in');
    await type('Your name', 'Sample Hunter');
    await press('Continue as a hunter');
    await onExplore();
    expect(JSON.parse(await SecureStore.getItemAsync('packstring.session')).user.displayName).toBe('Sample Hunter');

    await closeApp();
    await openApp();
    expect(await onExplore()).toBeOnTheScreen();
});

test('a token past its expiry goes back to Sign-in without asking the server', async () => {
    const hunter = await arrange.hunter();
    const { headers } = await hunter.try.get('/health');
    setServerTime(after(Number(headers.get('x-server-time')), 31 * DAY).getTime());
    await openApp({ as: hunter });
    expect(await screen.findByText(/Your sign-in has expired/)).toBeOnTheScreen();
    expect(await SecureStore.getItemAsync('packstring.session')).toBeNull();
});

test('a deep link opens its screen, and signing out returns to Sign-in', async () => {
    const hunter = await arrange.hunter();
    await openApp({ as: hunter, path: '/app/account' });
    await screen.findByText(hunter.user.email);
    await press('Sign out');
    await screen.findByText('Sign out?');
    await press('Sign out');
    expect(await screen.findByText('Sign in or join')).toBeOnTheScreen();
});
