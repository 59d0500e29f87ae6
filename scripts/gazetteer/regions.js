import isoCountries from 'i18n-iso-countries';

import { keyOf, wordsOf } from '../../server/features/places/spelling.js';
import { areaNames } from './sources.js';

// GeoNames numbers these, but people write their postal letters.
const POSTAL_LETTERS = {
    CA: {
        '01': 'AB',
        '02': 'BC',
        '03': 'MB',
        '04': 'NB',
        '05': 'NL',
        '07': 'NS',
        '08': 'ON',
        '09': 'PE',
        10: 'QC',
        11: 'SK',
        12: 'YT',
        13: 'NT',
        14: 'NU',
    },
    AU: { '01': 'ACT', '02': 'NSW', '03': 'NT', '04': 'QLD', '05': 'SA', '06': 'TAS', '07': 'VIC', '08': 'WA' },
};

const english = new Intl.DisplayNames('en', { type: 'region' });

/** The usual name first. */
export const countryNames = (country) => [
    english.of(country),
    ...(isoCountries.getName(country, 'en', { select: 'all' }) ?? []),
];

export const areaName = ({ country, area }) => areaNames.get(`${country}.${area}`);

const countyName = ({ country, area, county }) => areaNames.get(`${country}.${area}.${county}`);

const postalLetters = ({ country, area }) => (country === 'US' ? area : POSTAL_LETTERS[country]?.[area]);

export const MOST_DETAIL = 2;

/**
 * What follows a place's name in its label, and the spellings by which a search may name each level of it. More
 * `detail` tells namesakes apart: 1 adds the province abroad, and 2 the county.
 */
export function regionOf(place) {
    const { country, detail = 0 } = place;
    if (!country) return { label: '', levels: [] };
    const county = detail === MOST_DETAIL && countyName(place);
    const letters = postalLetters(place);
    const showsCountry = country !== 'US' || !place.area;
    const levels = [
        [county],
        [letters, areaName(place), letters && areaName(place)?.replace(/^(N|S|W)\w+ /, '$1 ')],
        [country, isoCountries.alpha2ToAlpha3(country), ...countryNames(country)],
    ];
    const spellingsOf = (names) => names.filter(Boolean).flatMap((name) => [wordsOf(name).join(''), keyOf(name)]);
    return {
        label: [county, letters ?? (detail > 0 && areaName(place)), showsCountry && countryNames(country)[0]]
            .filter(Boolean)
            .join(', '),
        levels: levels.map((names) => [...new Set(spellingsOf(names))].join(' ')).filter(Boolean),
    };
}
