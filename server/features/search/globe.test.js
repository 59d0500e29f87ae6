import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CATEGORIES } from '@packstring/rules/categories';
import fc from 'fast-check';

import { startTestServer, TEST_START } from '../../testing/index.js';
import { insertListings } from '../../testing/listings.js';

const SEED = 20271009;
const RADIANS = Math.PI / 180;

const hundredths = (min, max) => fc.noBias(fc.integer({ min: min * 100, max: max * 100 })).map((n) => n / 100);
const box = (south, north, west, east) => fc.record({ lat: hundredths(south, north), lng: hundredths(west, east) });
const point = fc.oneof(
    box(-90, 90, -180, 180),
    box(86, 90, -180, 180),
    box(-90, -86, -180, 180),
    box(50, 54, 176, 180),
    box(50, 54, -180, -176),
    box(37, 43, -111, -103),
    fc.record({ lat: fc.constantFrom(-90, 0, 52, 90), lng: fc.constantFrom(-180, 0, 180) }),
);
const someCategories = (minLength) => fc.uniqueArray(fc.constantFrom(...CATEGORIES), { minLength, maxLength: 3 });
const listing = fc
    .tuple(
        point,
        fc.record({
            serviceRadiusMiles: fc.oneof(fc.nat(80), fc.nat(1000)),
            categories: someCategories(1),
            listedUntil: fc.constantFrom(null, null, null, '2027-09-01T12:00:00.001Z', TEST_START),
        }),
    )
    .map(([base, rest]) => ({ ...base, ...rest }));
const searches = fc.record({ from: point, radius: fc.constantFrom(25, 50, 100, 250), category: someCategories(0) });

const server = await startTestServer();
const hunter = await server.hunter();
const listings = fc.sample(listing, { seed: SEED, numRuns: 700 });
for (const [index, providerId] of (await insertListings(server.db, listings)).entries()) {
    listings[index].id = providerId;
    server.ctx.live.changed('profile', { providerId });
}

function haversineMiles(a, b) {
    const half = (degrees) => Math.sin((degrees * RADIANS) / 2) ** 2;
    const h = half(a.lat - b.lat) + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * half(a.lng - b.lng);
    return 2 * 3958.7613 * Math.asin(Math.min(1, Math.sqrt(h)));
}

const isListed = ({ listedUntil }) => listedUntil !== TEST_START;

const bruteForce = ({ from, radius, category }) =>
    listings.filter(isListed).filter((provider) => {
        const shared = provider.categories.filter((name) => category.includes(name));
        if (category.length > 0 && shared.length === 0) return false;
        return (
            shared.includes('international_guide') ||
            haversineMiles(from, provider) <= radius + provider.serviceRadiusMiles
        );
    });

const queryOf = ({ from, radius, category }) => `lat=${from.lat}&lng=${from.lng}&radius=${radius}&category=${category}`;
const idsOf = (items) => items.map(({ id }) => id).sort();

test('every page of a search together holds exactly what brute force finds, nearest first', async () => {
    const holds = async (search) => {
        const [found, expected] = [await hunter.all(`/providers?${queryOf(search)}`), bruteForce(search)];
        assert.deepEqual(idsOf(found), idsOf(expected));
        assert.equal((await hunter.get(`/providers?${queryOf(search)}`)).total, expected.length);
        const miles = found.map((card) => haversineMiles(search.from, { lat: card.baseLat, lng: card.baseLng }));
        assert.ok(miles.every((distance, index) => index === 0 || distance >= miles[index - 1] - 1e-3));
        assert.ok(miles.every((distance, index) => Math.abs(distance - found[index].distanceMiles) < 0.051));
    };
    await fc.assert(fc.asyncProperty(searches, holds), { seed: SEED, numRuns: 80 });
});

test('with no place, everyone listed is found once', async () => {
    assert.deepEqual(idsOf(await hunter.all('/providers')), idsOf(listings.filter(isListed)));
});

test("the map's markers count every match in view, and a pin leads to its providers", async () => {
    const holds = async (search, span) => {
        const { lat, lng } = search.from;
        const [south, north] = [Math.max(-90, lat - span), Math.min(90, lat + span)];
        const view = `west=${lng - span}&east=${lng + span}&south=${south}&north=${north}`;
        const { items } = await hunter.get(`/providers/map?${queryOf(search)}&${view}`);
        const inView = bruteForce(search).filter((provider) => {
            const eastward = Math.abs(provider.lng - lng);
            return provider.lat >= south && provider.lat <= north && Math.min(eastward, 360 - eastward) <= span;
        });
        assert.equal(
            items.reduce((sum, { count }) => sum + count, 0),
            inView.length,
        );
        assert.ok(items.length < 100);

        const pin = items.find((marker) => !marker.bounds);
        if (!pin) return;
        const under = await hunter.get(`/providers?${queryOf(search)}&pinLat=${pin.lat}&pinLng=${pin.lng}`);
        assert.equal(under.total, pin.count);
        if (pin.count === 1) assert.equal(under.items[0].businessName, pin.businessName);
    };
    await fc.assert(fc.asyncProperty(searches, fc.constantFrom(1.005, 8.005, 180), holds), { seed: SEED, numRuns: 60 });
});
