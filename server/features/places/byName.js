import { keyOfWords, wordsOf } from './spelling.js';

const SUGGESTIONS = 8;
const MOST_WORDS = 12;

// Added to a place's rank, which gives 10 points for each tenfold of population.
const WHOLE_NAME = 50;
const WHOLE_REGION = 15;
const HALF_TYPED_ABROAD = -15;

const ZIP_CODE = /\b(\d{5})(?:-\d{4})?\b(?!.*\b\d{5}\b)/;
const STREET = /^(\d|p\.?o\.? box)/i;

function firstFrom({ size, keyAt }, key) {
    let [low, high] = [0, size];
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (keyAt(middle) < key) low = middle + 1;
        else high = middle;
    }
    return low;
}

/**
 * How well what follows a name fits a region, whose `levels` hold the spellings of its county, state and country.
 * Any level may be left out, and the last may be half typed. It is -Infinity for no fit.
 */
function regionFit(typed, levels, from = 0) {
    let best = -Infinity;
    for (let level = from; level < levels.length; level++) {
        for (const spelling of levels[level].split(' ')) {
            if (spelling === typed) return WHOLE_REGION;
            if (spelling.startsWith(typed)) best = Math.max(best, 0);
            if (typed.startsWith(spelling)) {
                best = Math.max(best, regionFit(typed.slice(spelling.length), levels, level + 1));
            }
        }
    }
    return best;
}

/** Scores the places whose key starts with `key` and that lie in the region typed after it. */
function scorePlaces(gazetteer, key, typedRegion, offer) {
    const fits = new Map();
    function fitOf(region) {
        if (!fits.has(region)) fits.set(region, regionFit(typedRegion, region.levels));
        return fits.get(region);
    }
    const [first, pastWhole, end] = ['', '\0', '\uffff'].map((suffix) => firstFrom(gazetteer, key + suffix));
    // Nobody abbreviates a name to a letter or two and then goes on to its region.
    const last = typedRegion && key.length < 3 ? pastWhole : end;
    for (let place = first; place < last; place++) {
        const region = gazetteer.regionAt(place);
        const halfTyped = region.isHome ? 0 : HALF_TYPED_ABROAD;
        offer(
            place,
            gazetteer.ranks[place] + (place < pastWhole ? WHOLE_NAME : halfTyped) + (typedRegion ? fitOf(region) : 0),
        );
    }
}

/** Tries each way of cutting the words into a name and a region. A comma ends the name at the latest. */
function matchParts(gazetteer, [name = [], ...regionParts]) {
    const best = [];
    function offer(place, score) {
        if (score <= (best[2 * SUGGESTIONS - 1]?.score ?? -Infinity)) return;
        best.splice(best.findLastIndex((other) => other.score >= score) + 1, 0, { place, score });
        best.length = Math.min(best.length, 2 * SUGGESTIONS);
    }

    for (let length = name.length; length > 0; length--) {
        const words = name.slice(0, length);
        const typedRegion = [...name.slice(length), ...regionParts.flat()].join('');
        // A last word such as "st" may be an abbreviation or the start of a longer word.
        const keys = new Set([keyOfWords(words), keyOfWords(words.slice(0, -1)) + words.at(-1)]);
        for (const key of keys) scorePlaces(gazetteer, key, typedRegion, offer);
    }
    const places = best.map(({ place }) => gazetteer.placeAt(place));
    return [...new Map(places.map((place) => [place.label, place])).values()].slice(0, SUGGESTIONS);
}

const partsOf = (text) =>
    text
        .split(',')
        .map((part) => wordsOf(part).slice(0, MOST_WORDS))
        .filter((words) => words.length > 0);

/** The best places for a typed name, with or without its county, state, country or ZIP code. */
export function findByName(gazetteer, query) {
    const zip = ZIP_CODE.exec(query)?.[1];
    const parts = partsOf(query.replace(ZIP_CODE, ''));
    const readings = [
        zip ? [[zip]] : [],
        parts,
        // Only namesakes know their county, and no street is known.
        parts.length > 2 ? parts.toSpliced(1, 1) : [],
        STREET.test(query) ? parts.slice(1) : [],
    ];
    for (const reading of readings) {
        const places = matchParts(gazetteer, reading);
        if (places.length > 0) return places;
    }
    return [];
}
