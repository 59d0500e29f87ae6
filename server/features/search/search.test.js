import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefused, book, hold, startTestServer, TEST_START } from '../../testing/index.js';

const server = await startTestServer();
const hunter = await server.hunter();

// Each test has a stretch of the equator to itself, where a degree is 69.09 miles.
const baseAt = (baseLng, fields) => ({ profile: { baseLat: 0, baseLng, ...fields } });
const search = (lng, more = '') => hunter.get(`/providers?lat=0&lng=${lng}${more}`);
const namesAt = async (lng, more) => (await search(lng, more)).items.map((card) => card.businessName);
const cardAt = async (lng) => (await search(lng)).items[0];

async function eventually(read, expected) {
    while (JSON.stringify(await read()) !== JSON.stringify(expected));
}

test('a provider matches within the search radius plus its own, nearest first', async () => {
    await server.professional(baseAt(0.58, { businessName: '40 miles', categories: ['butcher'] }));
    await server.professional(baseAt(0.66, { businessName: '46 miles', categories: ['butcher'] }));
    await server.professional(baseAt(0.1, { businessName: '7 miles', categories: ['taxidermy', 'guide'] }));

    assert.deepEqual(await namesAt(0, '&radius=25&category=butcher'), ['40 miles']);
    assert.deepEqual(await namesAt(0, '&radius=25&category=butcher,%20Guide'), ['7 miles', '40 miles']);
    assert.deepEqual(await namesAt(0, '&radius=&category='), ['7 miles', '40 miles', '46 miles']);
    assert.deepEqual(await search(0, '&category=bush_pilot'), { items: [], nextCursor: null, total: 0 });
});

test('international guides match at any distance only when that category is selected', async () => {
    await server.professional(baseAt(20, { businessName: 'Safari', categories: ['international_guide', 'camp_drop'] }));

    assert.deepEqual(await namesAt(-160, '&category=international_guide'), ['Safari']);
    assert.deepEqual(await namesAt(-160, '&category=camp_drop'), []);
    assert.deepEqual(await namesAt(-160), []);
    const { items } = await hunter.get('/providers?category=international_guide');
    assert.deepEqual(
        items.map(({ businessName, distanceMiles }) => [businessName, distanceMiles]),
        [['Safari', null]],
    );
});

test('a card gives the lowest rate on sale and the next open date, and hides the exact base', async () => {
    const pro = await server.professional(baseAt(40.12345, { baseLat: 0.00449, baseLabel: 'Camp' }));
    await pro.addService({ priceUnit: 'item', priceCents: 95_00 });
    const paused = await pro.addService({ priceUnit: 'item', priceCents: 20_00 });
    await pro.patch(`/pro/services/${paused.id}`, { active: false });
    // 20:00 in Denver is already the next day in UTC.
    const first = await pro.addSlot({ startLocal: '2027-10-09T20:00', endLocal: '2027-10-09T23:00' });
    const second = await pro.addSlot({ date: '2027-10-20' });

    assert.deepEqual(await cardAt(40), {
        id: pro.provider.id,
        businessName: 'Test Outfitters',
        tagline: null,
        photo: null,
        categories: ['guide'],
        plan: 'bronze',
        baseLabel: 'Camp',
        baseLat: 0,
        baseLng: 40.12,
        serviceRadiusMiles: 20,
        ratingAvg: 0,
        ratingCount: 0,
        lowestRate: { priceCents: 95_00, priceUnit: 'item' },
        nextOpenDate: '2027-10-09',
        isSample: false,
        distanceMiles: 8.3,
    });

    await book(hunter, first);
    assert.equal((await cardAt(40)).nextOpenDate, '2027-10-20');
    const held = await hold(hunter, second);
    assert.equal((await cardAt(40)).nextOpenDate, null);
    await hunter.post(`/bookings/${held.id}/cancel`);
    assert.equal((await cardAt(40)).nextOpenDate, '2027-10-20');
});

test('a change to a listing shows in the very next search', async () => {
    const pro = await server.professional(baseAt(60));
    await pro.patch('/pro/profile', { businessName: 'Renamed' });
    assert.deepEqual(await namesAt(60), ['Renamed']);
    await pro.patch('/pro/profile', { visible: false });
    assert.deepEqual(await namesAt(60), []);
    await pro.patch('/pro/profile', { visible: true, baseLat: 0, baseLng: 70 });
    assert.deepEqual([await namesAt(60), await namesAt(70)], [[], ['Renamed']]);
    await pro.post('/billing/change', { plan: 'gold' });
    assert.equal((await cardAt(70)).plan, 'gold');
    await pro.delete(`/pro/services/${pro.service.id}`);
    assert.deepEqual(await namesAt(70), []);
});

test('an edit in the database reaches search', { timeout: 60_000 }, async () => {
    const { provider } = await server.professional(baseAt(90));
    assert.equal((await search(90)).total, 1);

    await server.db.rows('UPDATE services SET price_cents = 1234 WHERE provider_id = $1', [provider.id]);
    await eventually(async () => (await cardAt(90)).lowestRate.priceCents, 1234);
    await server.db.rows('UPDATE providers SET suspended_at = $2 WHERE id = $1', [provider.id, TEST_START]);
    await eventually(() => namesAt(90), []);
});

test('a cancelled plan leaves search when it runs out, before any sweep', async (t) => {
    const pro = await server.professional(baseAt(110));
    await pro.addSlot({ date: '2027-09-05' });
    await pro.post('/billing/cancel');
    assert.equal((await cardAt(110)).nextOpenDate, '2027-09-05');
    t.after(() => server.setClock(TEST_START, { runJobs: false }));

    await server.setClock('2027-09-20T00:00:00Z', { runJobs: false });
    const later = await server.hunter();
    const searchLater = () => later.get('/providers?lat=0&lng=110');
    assert.equal((await searchLater()).items[0].nextOpenDate, null);
    await server.setClock('2027-10-01T12:00:00Z', { runJobs: false });
    assert.equal((await searchLater()).total, 0);
});

test('a search that makes no sense is refused with its cause', async () => {
    const refusals = {
        'lat=40': 'lng',
        'lat=91&lng=0': 'lat',
        'lat=0&lng=east': 'lng',
        'lat=0&lng=0&radius=0': 'radius',
        'lat=0&lng=0&radius=5000': 'radius',
        'category=guide,wizard': 'category.1',
        'cursor=abc': 'cursor',
    };
    for (const [query, field] of Object.entries(refusals)) {
        const { fields } = await assertRefused(hunter.try.get(`/providers?${query}`), 400, 'invalid_input');
        assert.deepEqual(Object.keys(fields), [field]);
    }
    await assertRefused(hunter.try.get('/providers/map?west=5&east=1&south=0&north=1'), 400, 'invalid_input');
    await assertRefused(server.anyone.try.get('/providers'), 401, 'signed_out');
});
