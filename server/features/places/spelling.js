const UNACCENTED = { ß: 'ss', ø: 'o', æ: 'ae', œ: 'oe', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i' };

const ABBREVIATIONS = new Map(
    Object.entries({
        st: 'saint',
        ste: 'sainte',
        ft: 'fort',
        mt: 'mount',
        mtn: 'mountain',
        pt: 'point',
        spgs: 'springs',
        n: 'north',
        s: 'south',
        e: 'east',
        w: 'west',
        natl: 'national',
        nf: 'nationalforest',
        cnty: 'county',
    }),
);

/** The words of a name, without case, accents or punctuation. */
export const wordsOf = (name) =>
    name
        .toLowerCase()
        .normalize('NFKD')
        .replace(/[ßøæœłđðþı]/g, (letter) => UNACCENTED[letter])
        .replace(/[\p{M}'’‘ʻ`]/gu, '')
        .replaceAll('&', ' and ')
        .match(/[\p{L}\d]+/gu) ?? [];

/** What is looked up: "St. Maries" and "saint maries" give one key, as do "De Beque" and "Debeque". */
export const keyOfWords = (words) => words.map((word) => ABBREVIATIONS.get(word) ?? word).join('');

export const keyOf = (name) => keyOfWords(wordsOf(name));
