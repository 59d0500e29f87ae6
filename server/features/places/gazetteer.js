import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliDecompress } from 'node:zlib';

export const GAZETTEER_FILE = new URL('gazetteer.json.br', import.meta.url);

/** Coordinates are stored as whole numbers of these parts of a degree. */
export const PARTS_OF_A_DEGREE = 10_000;

export const KIND = { town: 0, forest: 1, area: 2, zip: 3, alias: 4 };

/** Reads a line by its number. One long string takes a fraction of the memory of 200,000 short ones. */
function lineReader(text, count) {
    const starts = new Uint32Array(count + 1);
    for (let line = 0; line < count; line++) starts[line + 1] = text.indexOf('\n', starts[line]) + 1;
    return (line) => text.slice(starts[line], starts[line + 1] - 1);
}

/** The file holds one column for each property, with the places in the order of their keys. */
async function read() {
    const columns = JSON.parse(await promisify(brotliDecompress)(await readFile(GAZETTEER_FILE)));
    const regions = columns.regions.map(({ label, levels }) => ({ label, levels, isHome: /^us /.test(levels.at(-1)) }));
    const size = columns.ranks.length;
    const nameAt = lineReader(columns.names, size);
    const [lats, lngs] = [new Int32Array(columns.lats), new Int32Array(columns.lngs)];
    const regionNumbers = new Uint16Array(columns.regionNumbers);

    const regionAt = (place) => regions[regionNumbers[place]];
    const latAt = (place) => lats[place] / PARTS_OF_A_DEGREE;
    const lngAt = (place) => lngs[place] / PARTS_OF_A_DEGREE;
    const kinds = new Uint8Array(columns.kinds);

    function labelAt(place) {
        const [name, { label }] = [nameAt(place), regionAt(place)];
        return label ? `${name}, ${label}` : name;
    }

    return {
        size,
        kinds,
        ranks: new Uint8Array(columns.ranks),
        keyAt: lineReader(columns.keys, size),
        nameAt,
        regionAt,
        latAt,
        lngAt,
        placeAt: (place) => ({ label: labelAt(place), lat: latAt(place), lng: lngAt(place) }),
    };
}

let reading;

export const loadGazetteer = () => (reading ??= read());
