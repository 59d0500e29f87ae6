import { invalid } from '@packstring/rules/refusal';
import Coordinates from 'coordinate-parser';

const DECIMAL_COMMAS = /^(-?\d+),(\d+)[\s;,]+(-?\d+),(\d+)$/;
const WHOLE_PARTS = /(?<![\d.])\d+/g;

function parse(text) {
    try {
        const parsed = new Coordinates(text);
        return { lat: parsed.getLatitude(), lng: parsed.getLongitude() };
    } catch {
        return null;
    }
}

/** The point that pasted coordinates name, in decimal degrees or with minutes and seconds. Null for any other text. */
export function readCoordinates(query) {
    const text = query.replaceAll('−', '-').replace(DECIMAL_COMMAS, '$1.$2, $3.$4');
    const wholeParts = text.match(WHOLE_PARTS) ?? [];
    // The parser would read a long number, such as a ZIP code, as packed degrees and minutes.
    const point = wholeParts.every((digits) => digits.length <= 3) && parse(text);
    if (!point) return null;
    if (Math.abs(point.lat) > 90 || Math.abs(point.lng) > 180 || wholeParts.some((digits) => digits > 180)) {
        throw invalid('q', 'Give the latitude first, from -90 to 90, and then the longitude, from -180 to 180.');
    }
    return point;
}
