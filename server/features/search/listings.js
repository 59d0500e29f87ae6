import { CATEGORIES } from '@packstring/rules/categories';
import { EARTH_RADIUS_MILES, unitVector } from '@packstring/rules/geo';
import { LIMITS } from '@packstring/rules/limits';
import { WORLDWIDE_CATEGORY } from '@packstring/rules/search';

const CELL_DEGREES = 4;
// No point of a cell is further than this from its middle.
const CELL_MILES = 200;
// Providers share a cell only with others of like reach, so that one bush pilot does not widen every search.
const REACH_CLASSES = [60, 250, LIMITS.serviceRadiusMiles];

// A cell keeps its providers' numbers side by side in one flat array of doubles, in this order.
const [X, Y, Z, REACH_SIN, REACH_COS, UNTIL, CATEGORY_BITS, LAT, LNG, STANDING, TIE_BREAK] = Array(11).keys();
const STRIDE = TIE_BREAK + 1;

const bitsOf = (categories) =>
    CATEGORIES.reduce((bits, name, bit) => (categories.includes(name) ? bits | (1 << bit) : bits), 0);

const halfAngle = (miles) => miles / EARTH_RADIUS_MILES / 2;

const cellMiddle = (degrees) => (Math.floor(degrees / CELL_DEGREES) + 0.5) * CELL_DEGREES;

/** The rating as if three reviews of 4 stars came first, so that one good review does not lead the list. */
const standingOf = ({ ratingAvg, ratingCount }) => (ratingAvg * ratingCount + 12) / (ratingCount + 3);

/** A number that orders equals the same way on every server, and fits in a cursor. */
const tieBreakOf = (id) => parseInt(id.slice(-11), 16);

/** The listed providers, sorted into cells of the globe so that a search reads only those that could match. */
export function createListings() {
    const cells = new Map();
    const cellOfProvider = new Map();

    function cellFor({ lat, lng, serviceRadiusMiles, categories }) {
        const middle = { lat: cellMiddle(lat), lng: cellMiddle(lng) };
        const reachClass = REACH_CLASSES.findIndex((miles) => serviceRadiusMiles <= miles);
        const isWorldwide = categories.includes(WORLDWIDE_CATEGORY);
        const key = `${middle.lat} ${middle.lng} ${reachClass} ${isWorldwide}`;
        if (!cells.has(key)) {
            const { x, y, z } = unitVector(middle);
            cells.set(key, { x, y, z, reachClass, isWorldwide, ids: [], numbers: [] });
        }
        return cells.get(key);
    }

    function add(provider) {
        const { id, lat, lng, listedUntil, categories } = provider;
        const { x, y, z } = unitVector(provider);
        const reach = halfAngle(provider.serviceRadiusMiles);
        const cell = cellFor(provider);
        cell.ids.push(id);
        cell.numbers.push(x, y, z, Math.sin(reach), Math.cos(reach), Number(listedUntil), bitsOf(categories));
        cell.numbers.push(lat, lng, standingOf(provider), tieBreakOf(id));
        cellOfProvider.set(id, cell);
    }

    function remove(id) {
        const cell = cellOfProvider.get(id);
        if (!cell) return;
        const position = cell.ids.indexOf(id);
        cell.ids.splice(position, 1);
        cell.numbers.splice(position * STRIDE, STRIDE);
        cellOfProvider.delete(id);
    }

    /**
     * Calls `visit(id, order, tieBreak, lat, lng)` for each provider that the search finds. A lower `order` comes
     * first: the nearer, or with no place the better rated. It is a whole number.
     */
    function forEachMatch({ lat, lng, radius, category }, now, visit) {
        const hasPlace = lat !== undefined;
        const { x, y, z } = unitVector({ lat: lat ?? 0, lng: lng ?? 0 });
        const [radiusSin, radiusCos] = [Math.sin(halfAngle(radius)), Math.cos(halfAngle(radius))];
        const leastCosines = REACH_CLASSES.map((reach) => Math.cos(2 * halfAngle(radius + reach + CELL_MILES)));
        const wantedBits = bitsOf(category);
        const wantsWorldwide = category.includes(WORLDWIDE_CATEGORY);
        const time = now.getTime();

        for (const cell of cells.values()) {
            const anyDistance = !hasPlace || (wantsWorldwide && cell.isWorldwide);
            if (!anyDistance && cell.x * x + cell.y * y + cell.z * z < leastCosines[cell.reachClass]) continue;
            const { ids, numbers } = cell;
            for (let position = 0, at = 0; position < ids.length; position++, at += STRIDE) {
                const chordSquared =
                    (numbers[at + X] - x) ** 2 + (numbers[at + Y] - y) ** 2 + (numbers[at + Z] - z) ** 2;
                // The chord of the two radii laid end to end, by the sine of a sum.
                const longestChord = 2 * (radiusSin * numbers[at + REACH_COS] + radiusCos * numbers[at + REACH_SIN]);
                if (!anyDistance && chordSquared > longestChord * longestChord) continue;
                if (numbers[at + UNTIL] <= time) continue;
                if (wantedBits !== 0 && (numbers[at + CATEGORY_BITS] & wantedBits) === 0) continue;
                const order = Math.round((hasPlace ? Math.sqrt(chordSquared) : 5 - numbers[at + STANDING]) * 1e12);
                visit(ids[position], order, numbers[at + TIE_BREAK], numbers[at + LAT], numbers[at + LNG]);
            }
        }
    }

    return { add, remove, forEachMatch };
}
