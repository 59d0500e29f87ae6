import { milesBetween, milesToDegrees, RADIANS, wrapLng } from '@packstring/rules/geo';

import { KIND } from './gazetteer.js';
import { viewGrid } from './viewGrid.js';

const NEAR_MILES = 150;

// A map of a continent leaves a square empty rather than name a village in it.
const WIDE_VIEW_DEGREES = 20;
const RANK_IN_WIDE_VIEW = 56;

/** The nearest town as `{ label, lat, lng, miles }`, or null far from any. */
export function nearestTown({ size, kinds, latAt, lngAt, placeAt }, point) {
    // So close by, the earth is flat enough to compare distances in degrees.
    const squeeze = Math.cos(point.lat * RADIANS);
    let [nearest, least] = [-1, milesToDegrees(NEAR_MILES) ** 2];
    for (let place = 0; place < size; place++) {
        const northward = (latAt(place) - point.lat) ** 2;
        if (northward >= least || kinds[place] !== KIND.town) continue;
        const squared = northward + (wrapLng(lngAt(place) - point.lng) * squeeze) ** 2;
        if (squared < least) [nearest, least] = [place, squared];
    }
    if (nearest < 0) return null;
    const town = placeAt(nearest);
    return { ...town, miles: milesBetween(point, town) };
}

/** The names that a map writes: the best-known town or forest of each square, less those that would collide. */
export function namesInView({ size, kinds, ranks, latAt, lngAt, nameAt }, view) {
    const grid = viewGrid(view);
    const leastRank = view.east - view.west > WIDE_VIEW_DEGREES ? RANK_IN_WIDE_VIEW : 0;
    const bestOfSquare = new Map();
    for (let place = 0; place < size; place++) {
        if (kinds[place] > KIND.forest || ranks[place] < leastRank || !grid.shows(latAt(place), lngAt(place))) continue;
        const square = grid.squareAt(latAt(place), lngAt(place));
        if (!(ranks[bestOfSquare.get(square)] >= ranks[place])) bestOfSquare.set(square, place);
    }

    const written = [];
    for (const place of [...bestOfSquare.values()].sort((a, b) => ranks[b] - ranks[a])) {
        const [x, y] = [grid.xOf(lngAt(place)), grid.yOf(latAt(place))];
        const collides = written.some((other) => Math.abs(other.x - x) < 1.8 && Math.abs(other.y - y) < 0.7);
        if (!collides) written.push({ place, x, y });
    }
    return written.map(({ place }) => ({
        name: nameAt(place),
        kind: kinds[place] === KIND.forest ? 'forest' : 'town',
        lat: latAt(place),
        lng: lngAt(place),
    }));
}
