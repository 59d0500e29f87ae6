import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { arrange, openApp, press, type } from '../../testing';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
    const { createElement, useImperativeHandle } = require('react');
    function MapView({ ref, ...props }) {
        useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
        return createElement('MapView', props);
    }
    return { __esModule: true, default: MapView, Marker: 'Marker', Circle: 'Circle' };
});

jest.mock('expo-location', () => ({
    Accuracy: {},
    requestForegroundPermissionsAsync: jest.fn(),
    getLastKnownPositionAsync: jest.fn(async () => null),
    getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 44.32, longitude: -91.9149 } })),
}));

const FIELD = 'Where are you hunting?';

/** As a phone's map does, it comes to rest where it was sent. */
const settleMap = (label) =>
    fireEvent(screen.getByLabelText(label), 'regionChangeComplete', mockAnimateToRegion.mock.lastCall[0]);

test('on the map, a cluster across the date line opens into pins, and a pin into its card', async () => {
    // The iOS and Android runs share a server, so each has a category of its own.
    const [category, chip] = process.env.EXPO_OS === 'ios' ? ['pack_out', 'Pack out'] : ['camp_drop', 'Camp drop'];
    for (const [businessName, baseLng] of [
        ['Amchitka Packers', 179.95],
        ['Amatignak Packers', -179.95],
    ]) {
        await arrange.professional({ profile: { businessName, categories: [category], baseLat: 51.5, baseLng } });
    }
    await openApp({ as: await arrange.hunter() });
    await type(FIELD, '51.5, 179.5');
    await press('51.5000, 179.5000');
    await press(chip, 'checkbox');
    await press('Map', 'tab');

    await screen.findByLabelText('Map of providers');
    expect(screen.UNSAFE_getByType('Circle').props).toMatchObject({
        center: { latitude: 51.5, longitude: 179.5 },
        radius: expect.closeTo(160_934, -1),
    });
    settleMap('Map of providers');
    fireEvent.press(await screen.findByLabelText('2 providers, zoom in'));
    await waitFor(() => expect(mockAnimateToRegion.mock.lastCall[0].longitudeDelta).toBeLessThan(1));
    expect(Math.abs(mockAnimateToRegion.mock.lastCall[0].longitude)).toBeCloseTo(180);

    settleMap('Map of providers');
    const pin = await screen.findByLabelText('Amatignak Packers, from $400 flat');
    expect(pin.props.coordinate).toEqual({ latitude: 51.5, longitude: -179.95 });
    fireEvent.press(pin);
    expect(await screen.findByText('24 mi away')).toBeOnTheScreen();
});

test('a pin dropped on the map becomes the place', async () => {
    await openApp({ as: await arrange.hunter() });
    await press('Drop a pin');
    const region = { latitude: 45.35, longitude: -111.73, latitudeDelta: 1, longitudeDelta: 1 };
    fireEvent(await screen.findByLabelText('Map with a pin at its middle'), 'regionChangeComplete', region);
    await press('Use this spot');
    expect(await screen.findByDisplayValue('Ennis, MT')).toBeOnTheScreen();
});

test('location is asked for only on the tap, and a denial leaves typing', async () => {
    await openApp({ as: await arrange.hunter() });
    await screen.findByText('Classic hunting country');
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    await press('My location');
    await screen.findByText('Location is off for Packstring. Type a place instead.');
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();

    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    await press('My location');
    expect(await screen.findByDisplayValue('Alma, WI')).toBeOnTheScreen();
});
