// A frame is the part of the globe that a map shows: `{ south, west, north, east }`. Over the date line, east passes 180.
import { milesToDegrees, RADIANS, wrapLng } from '@packstring/rules/geo';

const MARKER_SPACING = 64;
const MAP_EDGE = 85;

export const HOME_FRAME = { south: 26, west: -124, north: 49, east: -69 };

const clamp = (value, least, most) => Math.max(least, Math.min(most, value));

function frameAt({ lat, lng }, tall, wide) {
    const middle = clamp(lat, -MAP_EDGE, MAP_EDGE);
    const half = Math.min(wide, 360) / 2;
    return {
        south: Math.max(-90, middle - tall / 2),
        west: lng - half,
        north: Math.min(90, middle + tall / 2),
        east: lng + half,
    };
}

const middleOf = ({ south, west, north, east }) => ({ lat: (south + north) / 2, lng: wrapLng((west + east) / 2) });

/** The frame with its middle moved to `point`, and its sides times `scale`. */
export const frameMovedTo = ({ south, west, north, east }, point, scale) =>
    frameAt(point, (north - south) * scale, (east - west) * scale);

export function frameAround(point, miles) {
    const tall = 2 * milesToDegrees(miles);
    return frameAt(point, tall, tall / Math.cos(point.lat * RADIANS));
}

/** The frame with room at its edges for markers. */
export function withMargins(frame) {
    const roomy = (span) => Math.max(span * 1.8, 0.02);
    return frameAt(middleOf(frame), roomy(frame.north - frame.south), roomy(frame.east - frame.west));
}

/** A frame around all these points, taking the shorter way round the globe from the first. */
export function frameOf(points) {
    const lats = points.map(({ lat }) => lat);
    const lngs = points.map(({ lng }) => wrapLng(lng, points[0].lng));
    const [south, north, west, east] = [Math.min(...lats), Math.max(...lats), Math.min(...lngs), Math.max(...lngs)];
    return withMargins({ south, west, north, east });
}

export const regionOfFrame = (frame) => ({
    latitude: middleOf(frame).lat,
    longitude: middleOf(frame).lng,
    latitudeDelta: frame.north - frame.south,
    longitudeDelta: frame.east - frame.west,
});

export const frameOfRegion = ({ latitude, longitude, latitudeDelta, longitudeDelta }) =>
    // Over the date line, Android reports the width less a whole turn.
    frameAt(
        { lat: latitude, lng: longitude },
        latitudeDelta,
        longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360,
    );

/** What the server needs to fill a map of this width with markers or names. */
export function viewOf({ south, west, north, east }, width) {
    const shift = wrapLng((west + east) / 2) - (west + east) / 2;
    const [down, up] = [Math.floor, Math.ceil].map((round) => (degrees) => round(degrees * 1000) / 1000);
    return {
        south: down(Math.max(south, -90)),
        west: down(west + shift),
        north: up(Math.min(north, 90)),
        east: up(east + shift),
        columns: clamp(Math.round(width / MARKER_SPACING), 1, 16),
    };
}

export const markerKey = ({ lat, lng, count }) => `${lat} ${lng} ${count}`;
