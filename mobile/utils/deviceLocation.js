import { MINUTE } from '@packstring/rules/durations';
import * as Location from 'expo-location';

/** Asks for permission, and gives `{ lat, lng }`, or null when it is denied. It rejects when there is no fix. */
export async function locateDevice() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return null;
    const { coords } =
        (await Location.getLastKnownPositionAsync({ maxAge: 5 * MINUTE })) ??
        (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    return { lat: coords.latitude, lng: coords.longitude };
}
