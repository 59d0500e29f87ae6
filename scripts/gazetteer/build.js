// Builds the server's gazetteer from data packages: node scripts/gazetteer/build.js
import { writeFileSync } from 'node:fs';
import { brotliCompressSync } from 'node:zlib';

import { GAZETTEER_FILE, KIND, PARTS_OF_A_DEGREE } from '../../server/features/places/gazetteer.js';
import { keyOf } from '../../server/features/places/spelling.js';
import { collectPlaces, groupBy } from './places.js';
import { MOST_DETAIL, regionOf } from './regions.js';

const labelOf = (place) => `${keyOf(place.name)}, ${regionOf(place).label}`;

/** Namesakes get longer labels. Of those that even a county does not tell apart, the largest stays. */
function tellApart(places, detail = 0) {
    return [...groupBy(places, labelOf).values()].flatMap((namesakes) => {
        if (namesakes.length === 1 || detail === MOST_DETAIL) return namesakes[0];
        const detailed = namesakes.map((place) => ({ ...place, detail: detail + 1 }));
        return tellApart(detailed, detail + 1);
    });
}

function entriesOf(place) {
    const [key, ...aliases] = new Set([place.key ?? keyOf(place.name), ...(place.aliases ?? []).map(keyOf)]);
    return [{ ...place, key }, ...aliases.map((alias) => ({ ...place, key: alias, kind: KIND.alias }))];
}

const entries = tellApart(collectPlaces().sort((a, b) => b.rank - a.rank))
    .flatMap(entriesOf)
    // The server keeps the keys in one string, which a single wide character would double in size.
    .filter(({ key }) => /^[a-z\d]+$/.test(key))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));

const regionNumbers = new Map();
function regionNumberOf(entry) {
    const region = JSON.stringify(regionOf(entry));
    if (!regionNumbers.has(region)) regionNumbers.set(region, regionNumbers.size);
    return regionNumbers.get(region);
}

const columns = {
    keys: entries.map(({ key }) => `${key}\n`).join(''),
    names: entries.map(({ name }) => `${name}\n`).join(''),
    kinds: entries.map(({ kind }) => kind),
    ranks: entries.map(({ rank }) => Math.round(rank)),
    lats: entries.map(({ lat }) => Math.round(lat * PARTS_OF_A_DEGREE)),
    lngs: entries.map(({ lng }) => Math.round(lng * PARTS_OF_A_DEGREE)),
    regionNumbers: entries.map(regionNumberOf),
    regions: [...regionNumbers.keys()].map((region) => JSON.parse(region)),
};
writeFileSync(GAZETTEER_FILE, brotliCompressSync(JSON.stringify(columns)));
console.log(`${entries.length} names in ${regionNumbers.size} regions`);
