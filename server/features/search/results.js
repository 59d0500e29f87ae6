import { milesBetween } from '@packstring/rules/geo';

import { PAGE_SIZE, toPage } from '../../http/paging.js';

const comesAfter = (one, other) =>
    one.order > other.order || (one.order === other.order && one.tieBreak > other.tieBreak);

/** Counts the matches, and keeps in order the few that follow the cursor: a page, and one more. */
export function firstMatches(listings, search, now) {
    const { cursor: [order, tieBreak] = [-Infinity, 0], pinLat, pinLng } = search;
    const lastShown = { order, tieBreak };
    const matches = [];
    let total = 0;
    listings.forEachMatch(search, now, (match) => {
        if (pinLat !== undefined && (match.lat !== pinLat || (match.lng - pinLng) % 360 !== 0)) return;
        total++;
        if (matches.length > PAGE_SIZE && comesAfter(match, matches[PAGE_SIZE])) return;
        if (!comesAfter(match, lastShown)) return;
        let position = Math.min(matches.length, PAGE_SIZE);
        for (; position > 0 && !comesAfter(match, matches[position - 1]); position--) {
            matches[position] = matches[position - 1];
        }
        matches[position] = { id: match.id, order: match.order, tieBreak: match.tieBreak };
    });
    return { matches, total };
}

/** The answer to a search: a page of cards, each with its distance, and the `total`. */
export async function pageOfCards(cards, search, { matches, total }) {
    const { items, nextCursor } = toPage(matches, { placeOf: ({ order, tieBreak }) => [order, tieBreak] });
    const shown = await cards.read(items.map(({ id }) => id));
    if (search.lat !== undefined) {
        for (const card of shown) {
            card.distanceMiles = Math.round(milesBetween(search, { lat: card.baseLat, lng: card.baseLng }) * 10) / 10;
        }
    }
    return { items: shown, nextCursor, total };
}
