import assert from 'node:assert/strict';
import { test } from 'node:test';

import { milesBetween } from '@packstring/rules/geo';
import fc from 'fast-check';

import { assertRefused, startTestServer } from '../../testing/index.js';
import { labelNear } from './index.js';

const server = await startTestServer();
const hunter = await server.hunter();

const find = async (q) => (await hunter.get(`/places?${new URLSearchParams({ q })}`)).items;

const FIRST_ANSWERS = {
    'Meeker, CO': [
        'meeker co',
        'mee',
        '  MEEKER ,colorado ',
        'Meeker, Colo.',
        'Meeker, CO, USA',
        'Meeker, Rio Blanco County, CO',
        '12 Main St, Meeker CO',
        '40.0375, -107.9131',
    ],
    'Meeker, CO 81641': ['81641', '81641-1234', 'Meeker, CO 81641'],
    'Ennis, MT': ['ennis mt', 'ennis mont'],
    'Pie Town, NM': ['Pie Town New Mexico', 'pietown'],
    'Pike County, IL': ['Pike County IL', 'pike co, illinois'],
    'Saint Maries, ID': ['St Maries', 'st. maries idaho'],
    'Española, NM': ['Espanola', 'Española', 'Espan\u0303ola'],
    'Wyoming, United States': ['Wyoming', 'WY', 'wyom'],
    'Fort St. John, BC, Canada': ['Fort St John BC', 'ft saint john, british columbia'],
    Namibia: ['Namibia', 'namib'],
    'Gila National Forest, NM': ['Gila National Forest', 'gila nf', 'Gila Natl Forest'],
    'Bridger-Teton National Forest, WY': ['Teton National Forest'],
    "Coeur d'Alene, ID": ['coeur dalene', 'Cœur d’Alene'],
    'Steamboat Springs, CO': ['steamb', 'steamboat co'],
    'Mount Vernon, IL': ['Mt Vernon IL'],
    'Whitehorse, YT, Canada': ['Whitehorse'],
    'Limpopo, South Africa': ['limpopo'],
    'Windhoek, Namibia': ['windhoek namibia'],
};

test('the place that was meant comes first, however it is typed', async () => {
    for (const [label, queries] of Object.entries(FIRST_ANSWERS)) {
        for (const query of queries) assert.equal((await find(query))[0]?.label, label, query);
    }
});

test('places are where they should be', async () => {
    const known = {
        'Meeker, CO': [40.04, -107.91, 2],
        'Bettles, AK': [66.92, -151.52, 2],
        99726: [66.92, -151.52, 2],
        'Pike County IL': [39.62, -90.89, 10],
        Wyoming: [43, -107.55, 20],
        France: [46.6, 2.5, 60],
    };
    for (const [query, [lat, lng, miles]] of Object.entries(known)) {
        assert.ok(milesBetween((await find(query))[0], { lat, lng }) < miles, query);
    }
});

test('namesakes have different labels, and each label finds its own place', async () => {
    for (const name of ['Springfield', 'Meeker', 'Georgia', 'La Pampa', 'Santa Rosa Mexico']) {
        const places = await find(name);
        assert.ok(places.length > 1);
        assert.equal(new Set(places.map(({ label }) => label)).size, places.length);
        for (const place of places)
            assert.deepEqual(
                (await find(place.label)).find(({ label }) => label === place.label),
                place,
            );
    }
});

test('pasted coordinates give that very point', async () => {
    const forms = [
        '40.2, -107.5',
        '(40.2 −107.5)',
        '40.2° N, 107.5° W',
        `40°12'00"N 107°30'00"W`,
        'N 40 12.0 W 107 30.0',
        '40,2; -107,5',
    ];
    for (const form of forms)
        assert.deepEqual(await find(form), [{ label: '10 mi from Hamilton, CO', lat: 40.2, lng: -107.5 }], form);
    assert.match(
        (await assertRefused(hunter.try.get('/places?q=-107.5,40.2'), 400, 'invalid_input')).message,
        /latitude first/,
    );
});

test('a point is named for its nearest town, or by its coordinates far from any', async () => {
    assert.equal(await labelNear({ lat: 45.3, lng: -111.7 }), 'Ennis, MT');
    assert.equal(await labelNear({ lat: -40.12345, lng: -130 }), '-40.12, -130.00');
    assert.deepEqual(await hunter.get('/places/at?lat=-40&lng=-130'), {
        label: '-40.0000, -130.0000',
        lat: -40,
        lng: -130,
    });
});

test('a map names the larger towns first, and smaller ones when zoomed in', async () => {
    const namesIn = async (view) => (await hunter.get(`/places/map?${view}`)).items.map(({ name }) => name);
    const colorado = await namesIn('west=-109&east=-102&south=37&north=41');
    assert.equal(colorado[0], 'Denver');
    assert.ok(colorado.length < 40);
    assert.deepEqual(await namesIn('west=-108&east=-107.8&south=40&north=40.1'), ['Meeker']);
    assert.ok((await namesIn('west=178&east=185&south=51&north=53')).includes('Adak'));
});

test('any text gets a list or a clear refusal', async () => {
    assert.deepEqual([await find(''), await find('zzzzqq'), await find(' ,.- ')], [[], [], []]);
    await assertRefused(hunter.try.get(`/places?q=${'a'.repeat(121)}`), 400, 'invalid_input');
    const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^[-\d., nsew°']{1,20}$/));
    const answers = async (q) =>
        [200, 400].includes((await hunter.try.get(`/places?${new URLSearchParams({ q })}`)).status);
    await fc.assert(fc.asyncProperty(text, answers), { seed: 5, numRuns: 100 });
});
