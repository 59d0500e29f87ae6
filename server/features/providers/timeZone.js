import { LRUCache } from 'lru-cache';

let finder;

async function loadFinder() {
    const { find, setCache } = await import('geo-tz');
    // Left alone, it keeps every border that it has ever read.
    setCache({ store: new LRUCache({ max: 50 }) });
    return find;
}

export async function timeZoneAt(lat, lng) {
    const find = await (finder ??= loadFinder());
    return find(lat, lng)[0];
}
