import { milesBetween } from '@packstring/rules/geo';
import { geoCentroid } from 'd3-geo';
import isoCountries from 'i18n-iso-countries';

import { KIND } from '../../server/features/places/gazetteer.js';
import { keyOf } from '../../server/features/places/spelling.js';
import { areaName, countryNames } from './regions.js';
import * as sources from './sources.js';

// A town gets 10 points for each tenfold of its population, and more where most searches are.
const RANK = { state: 95, country: 90, province: 85, forest: 60, areaAbroad: 50, county: 48, hamlet: 40, zip: 0 };
const HOME_BONUS = { US: 20, CA: 10 };
const CAPITAL_BONUS = { PPLC: 10, PPLA: 7 };

// Where a country lists thousands of villages, the smallest add size and no reach.
const CROWDED_COUNTRY = 5000;
const VILLAGE = 2000;

const SAME_TOWN_MILES = 60;

export function groupBy(items, keyOfItem) {
    const groups = new Map();
    for (const item of items) {
        const key = keyOfItem(item);
        if (!groups.has(key)) groups.set(key, []);
        groups.get(key).push(item);
    }
    return groups;
}

const townKey = ({ name, country, area }) => `${keyOf(name)} ${country} ${area}`;

function middleOf(places) {
    const [lng, lat] = geoCentroid({ type: 'MultiPoint', coordinates: places.map((place) => [place.lng, place.lat]) });
    return { lat, lng };
}

function listedTowns() {
    const byCountry = groupBy(sources.towns, (town) => town.country);
    const isWanted = ({ country, population }) =>
        country in HOME_BONUS || population >= VILLAGE || byCountry.get(country).length < CROWDED_COUNTRY;
    const rankOf = ({ population, country, type }) =>
        10 * Math.log10(Math.max(population, 200)) + (HOME_BONUS[country] ?? 0) + (CAPITAL_BONUS[type] ?? 0);
    return sources.towns.filter(isWanted).map((town) => ({ ...town, kind: KIND.town, rank: rankOf(town) }));
}

/** ZIP codes, and the hamlets that only their post offices name. */
function postalPlaces(towns) {
    const corrected = new Map(sources.hamlets.map((hamlet) => [townKey(hamlet), hamlet]));
    const zipCodes = sources.zipCodes.map((code) => ({ ...code, ...corrected.get(townKey(code)) }));
    const known = groupBy(towns, townKey);
    const isNew = (hamlet) => !known.get(townKey(hamlet))?.some((town) => milesBetween(town, hamlet) < SAME_TOWN_MILES);
    const hamlets = [...groupBy([...sources.hamlets, ...zipCodes], townKey).values()].map(([first]) => first);
    return [
        ...hamlets.filter(isNew).map((hamlet) => ({ ...hamlet, kind: KIND.town, rank: RANK.hamlet })),
        ...zipCodes.map(({ zip, name, area, lat, lng }) => {
            return { key: zip, name: `${name}, ${area} ${zip}`, lat, lng, kind: KIND.zip, rank: RANK.zip };
        }),
    ];
}

function statesAndCounties() {
    const lettersByName = new Map(sources.zipCodes.map((code) => [areaName(code), code.area]));
    const states = sources.states.filter(({ name }) => lettersByName.has(name));
    const lettersById = new Map(states.map(({ id, name }) => [id, lettersByName.get(name)]));
    const counties = sources.counties.flatMap(({ id, name, lat, lng }) => {
        const area = lettersById.get(id.slice(0, 2));
        const fullName =
            sources.areaNames.get(`US.${area}.${id.slice(2)}`) ?? (area === 'AK' ? name : `${name} County`);
        return area ? { name: fullName, lat, lng, country: 'US', area, rank: RANK.county } : [];
    });
    return [
        ...states.map(({ id, ...state }) => ({
            ...state,
            aliases: [lettersById.get(id)],
            country: 'US',
            rank: RANK.state,
        })),
        ...counties,
    ];
}

function countriesAndProvinces() {
    const countries = sources.countries
        .filter(({ name }) => !name.startsWith('Ashmore'))
        .map(({ id, lat, lng }) => {
            const [name, ...aliases] = countryNames(isoCountries.numericToAlpha2(id));
            return { name, aliases, lat, lng, rank: RANK.country };
        });
    const townsAbroad = sources.towns.filter((town) => town.country !== 'US' && areaName(town));
    const provinces = [...groupBy(townsAbroad, ({ country, area }) => `${country}.${area}`).values()].map((towns) => ({
        name: areaName(towns[0]),
        country: towns[0].country,
        rank: towns[0].country === 'CA' ? RANK.province : RANK.areaAbroad,
        ...middleOf(towns),
    }));
    return [...countries, ...provinces];
}

/** A merged forest also answers to each of its old names. */
const forests = () =>
    sources.forests.map((forest) => ({
        ...forest,
        name: `${forest.name} National Forest`,
        aliases: forest.name.split(/-|(?<=Custer) /).map((part) => `${part} National Forest`),
        kind: KIND.forest,
        rank: RANK.forest,
    }));

/** Every place as `{ name, lat, lng, kind, rank, country?, area?, county?, key?, aliases? }`. */
export function collectPlaces() {
    const towns = listedTowns();
    const areas = [...statesAndCounties(), ...countriesAndProvinces()].map((area) => ({ ...area, kind: KIND.area }));
    // Abroad, a province is often named for its capital, and the town is the better answer.
    const townNames = new Set(towns.map(({ name, country }) => `${keyOf(name)} ${country}`));
    const isHidden = ({ name, country, rank }) =>
        rank === RANK.areaAbroad && townNames.has(`${keyOf(name)} ${country}`);
    return [...towns, ...postalPlaces(towns), ...areas.filter((area) => !isHidden(area)), ...forests()];
}
