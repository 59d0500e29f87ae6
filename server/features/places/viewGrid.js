import { mercatorY, wrapLng } from '@packstring/rules/geo';

const MOST_ROWS = 24;
const UNKNOWN = 2 ** 31 - 1;

/**
 * Squares laid over what a map shows, about `columns` across. They are fixed to the globe, so that what they group
 * stays put while the map is dragged. Positions in it are measured in squares.
 */
export function viewGrid({ west, south, east, north, columns }) {
    const middle = (west + east) / 2;
    const wanted = Math.max((east - west) / columns, (mercatorY(north) - mercatorY(south)) / MOST_ROWS, 1e-5);
    const side = 2 ** Math.round(Math.log2(wanted));
    const xOf = (lng) => wrapLng(lng, middle) / side;
    const yOf = (lat) => mercatorY(lat) / side;
    // A map of a continent places 100,000 bases, which share a few thousand rounded latitudes.
    const rowOfLatitude = new Int32Array(18_001).fill(UNKNOWN);

    function squareAt(lat, lng) {
        const hundredths = Math.round(lat * 100) + 9000;
        if (rowOfLatitude[hundredths] === UNKNOWN) rowOfLatitude[hundredths] = Math.floor(yOf(hundredths / 100 - 90));
        return Math.floor(xOf(lng)) * 1024 + rowOfLatitude[hundredths];
    }

    return {
        /** The longitude as the view counts it, past ±180 where the view crosses the date line. */
        unwrap: (lng) => wrapLng(lng, middle),
        shows: (lat, lng) => lat >= south && lat <= north && Math.abs(wrapLng(lng, middle) - middle) <= east - middle,
        xOf,
        yOf,
        squareAt,
    };
}
