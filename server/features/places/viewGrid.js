import { mercatorY, wrapLng } from '@packstring/rules/geo';

const MOST_ROWS = 24;

/**
 * Squares laid over what a map shows, about `columns` across. They are fixed to the globe, so that what they group
 * stays put while the map is dragged. Positions in it are measured in squares.
 */
export function viewGrid({ west, south, east, north, columns }) {
    const middle = (west + east) / 2;
    const wanted = Math.max((east - west) / columns, (mercatorY(north) - mercatorY(south)) / MOST_ROWS, 1e-5);
    const side = 2 ** Math.round(Math.log2(wanted));
    return {
        /** The longitude as the view counts it, past ±180 where the view crosses the date line. */
        unwrap: (lng) => wrapLng(lng, middle),
        shows: (lat, lng) => lat >= south && lat <= north && Math.abs(wrapLng(lng, middle) - middle) <= east - middle,
        xOf: (lng) => wrapLng(lng, middle) / side,
        yOf: (lat) => mercatorY(lat) / side,
        squareAt: (x, y) => Math.floor(x) * 1024 + Math.floor(y),
    };
}
