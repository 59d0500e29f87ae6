import { milesBetween } from '@packstring/rules/geo';

import { PAGE_SIZE, toPage } from '../../http/paging.js';

const comesAfter = (order, tieBreak, other) =>
    order > other.order || (order === other.order && tieBreak > other.tieBreak);

/** Counts the matches, and keeps in order the few that follow the cursor: a page, and one more. */
export function firstMatches(listings, search, now) {
    const { cursor: [order, tieBreak] = [-Infinity], pinLat, pinLng } = search;
    const lastShown = { order, tieBreak };
    const matches = [];
    let total = 0;
    listings.forEachMatch(search, now, (id, order, tieBreak, lat, lng) => {
        if (pinLat !== undefined && (lat !== pinLat || (lng - pinLng) % 360 !== 0)) return;
        total++;
        if (matches.length > PAGE_SIZE && comesAfter(order, tieBreak, matches[PAGE_SIZE])) return;
        if (!comesAfter(order, tieBreak, lastShown)) return;
        let position = Math.min(matches.length, PAGE_SIZE);
        for (; position > 0 && !comesAfter(order, tieBreak, matches[position - 1]); position--) {
            matches[position] = matches[position - 1];
        }
        matches[position] = { id, order, tieBreak };
    });
    return { matches, total };
}

function distanceMiles(search, { baseLat, baseLng }) {
    if (search.lat === undefined) return null;
    return Math.round(milesBetween(search, { lat: baseLat, lng: baseLng }) * 10) / 10;
}

/** The answer to a search: a page of cards, each with its distance, and the `total`. */
export async function pageOfCards(cards, search, { matches, total }) {
    const { items, nextCursor } = toPage(matches, { placeOf: ({ order, tieBreak }) => [order, tieBreak] });
    const shown = (await cards.read(items.map(({ id }) => id))).filter(Boolean);
    return { items: shown.map((card) => ({ ...card, distanceMiles: distanceMiles(search, card) })), nextCursor, total };
}
