import assert from 'node:assert/strict';
import { test } from 'node:test';

import { after, HOUR } from '@packstring/rules/durations';

import { assertRefused, MEEKER, nextChange, startTestServer } from '../../testing/index.js';

const server = await startTestServer();
const hunter = await server.hunter();

const BASICS = { businessName: 'Flat Tops', categories: ['guide'], serviceRadiusMiles: 30, ...MEEKER };
const SERVICE = { title: 'Elk day', category: 'guide', priceUnit: 'day', priceCents: 600_00, durationHours: 10 };

const newcomer = () => server.hunter({ roles: ['hunter', 'pro'] });

async function assertMissing(pro, missing) {
    const own = await pro.get('/pro/profile');
    assert.deepEqual([own.missing, own.listed], [missing, missing.length === 0]);
    assert.equal((await hunter.try.get(`/providers/${own.id}`)).status, own.listed ? 200 : 404);
}

test('a profile stays hidden, and says why, until plan, payout and a service exist', async () => {
    const pro = await newcomer();
    await assertRefused(pro.try.get('/pro/profile'), 404, 'not_found');
    const { id } = await pro.put('/pro/profile', BASICS);
    await assertMissing(pro, ['plan', 'payout', 'service']);
    assert.equal((await pro.get(`/providers/${id}`)).listed, false);

    await pro.post('/billing/subscribe', { plan: 'bronze' });
    await assertMissing(pro, ['payout', 'service']);
    assert.deepEqual(await pro.post('/pro/payout'), { outcome: 'success' });
    await assertMissing(pro, ['service']);
    await pro.post('/pro/services', SERVICE);
    await assertMissing(pro, []);

    await pro.patch('/pro/profile', { visible: false });
    await server.db.rows('UPDATE providers SET suspended_at = created_at WHERE id = $1', [id]);
    await assertMissing(pro, ['visible', 'suspended']);
});

test('a hunter cannot make a profile', () => assertRefused(hunter.try.put('/pro/profile', BASICS), 403, 'pro_only'));

test('saves that race make one profile', async () => {
    const pro = await newcomer();
    const saved = await Promise.all([1, 2, 3, 4].map(() => pro.put('/pro/profile', BASICS)));
    assert.equal(new Set(saved.map(({ id }) => id)).size, 1);
});

test('input is cleaned, an omitted field is kept, and empty text clears one', async () => {
    const pro = await newcomer();
    await pro.put('/pro/profile', {
        ...BASICS,
        timeZone: ' america/boise ',
        bio: 'Since 1998.',
        websiteUrl: ' FlatTops.example.com/Book ',
        licenceNumber: 'CO-2231',
        visible: false,
    });
    const { timeZone, ...required } = BASICS;
    const saved = await pro.put('/pro/profile', {
        ...required,
        businessName: ' Cafe\u0301 ',
        categories: ['guide', 'guide'],
    });
    assert.deepEqual(
        [saved.businessName, saved.categories, saved.timeZone, saved.bio, saved.websiteUrl, saved.visible],
        ['Café', ['guide'], 'America/Boise', 'Since 1998.', 'https://flattops.example.com/Book', false],
    );
    const cleared = await pro.patch('/pro/profile', { websiteUrl: '', licenceNumber: ' ' });
    assert.deepEqual([cleared.websiteUrl, cleared.licenceNumber], [null, null]);
});

test('the time zone comes from the base when none is given', async () => {
    const pro = await newcomer();
    const bettles = { baseLat: 66.919, baseLng: -151.516, timeZone: undefined };
    assert.equal((await pro.put('/pro/profile', { ...BASICS, ...bettles })).timeZone, 'America/Anchorage');
    assert.deepEqual(await pro.get('/pro/time-zone?lat=33.45&lng=-112.07'), { timeZone: 'America/Phoenix' });
});

test('the base is named after its town, anew when it moves', async () => {
    const pro = await newcomer();
    assert.equal((await pro.put('/pro/profile', BASICS)).baseLabel, 'Meeker, CO');
    await pro.patch('/pro/profile', { baseLabel: 'White River valley' });
    assert.equal((await pro.put('/pro/profile', BASICS)).baseLabel, 'White River valley');
    assert.equal((await pro.patch('/pro/profile', { baseLat: 44.5263, baseLng: -109.0565 })).baseLabel, 'Cody, WY');
});

test('bad input names its field', async () => {
    const pro = await newcomer();
    const faults = {
        businessName: ' ',
        categories: [],
        baseLat: 91,
        baseLng: '12',
        serviceRadiusMiles: 1001,
        timeZone: 'Mountain',
        bio: 'x'.repeat(2001),
        websiteUrl: 'http://example.com',
    };
    for (const [field, value] of Object.entries(faults)) {
        const error = await assertRefused(
            pro.try.put('/pro/profile', { ...BASICS, [field]: value }),
            400,
            'invalid_input',
        );
        assert.deepEqual(Object.keys(error.fields), [field]);
    }
});

test('a professional cannot set what the server decides', async () => {
    const pro = await newcomer();
    const saved = await pro.put('/pro/profile', { ...BASICS, plan: 'gold', payoutReady: true, ratingAvg: 5 });
    assert.deepEqual([saved.plan, saved.payoutReady, saved.ratingAvg], ['none', false, 0]);
});

test("hunters see a rounded base, active services, and none of the business's private facts", async () => {
    const pro = await server.professional({ service: { meetingInstructions: 'Gate code 4417', resource: 'Dale' } });
    await pro.addService({ title: 'Paused', active: false });
    const seen = await hunter.get(`/providers/${pro.provider.id}`);
    assert.deepEqual([seen.baseLat, seen.baseLng, seen.inAppBooking], [40.04, -107.91, true]);
    assert.deepEqual(
        seen.services.map(({ id }) => id),
        [pro.service.id],
    );
    assert.doesNotMatch(JSON.stringify(seen), /40\.0375|107\.9131|Gate code|Dale|@|payout|fee[A-Z]|subscription/);
});

test('an open app hears of changes to a profile made before or after it connected', async () => {
    const pro = await newcomer();
    const early = await pro.connect();
    const made = nextChange(early, 'profile');
    await pro.put('/pro/profile', BASICS);
    await made;

    const heard = [early, await pro.connect()].map((socket) => nextChange(socket, 'profile'));
    await pro.post('/pro/payout');
    assert.deepEqual(await Promise.all(heard), ['profile', 'profile']);
});

test('a payout set-up that the gateway does not finish changes nothing and can be repeated', async (t) => {
    const pro = await newcomer();
    await pro.put('/pro/profile', BASICS);
    const failure = { outcome: 'failure', reason: 'unreachable' };
    t.mock.method(server.ctx.gateway, 'openPayoutAccount', async () => failure, { times: 1 });

    assert.deepEqual(await pro.post('/pro/payout'), failure);
    assert.equal((await pro.get('/pro/profile')).payoutReady, false);
    assert.deepEqual(await pro.post('/pro/payout'), { outcome: 'success' });
    assert.equal((await pro.get('/pro/profile')).payoutReady, true);
});

test('a plan that has run out is named as the reason, with no sweep', async () => {
    const pro = await server.professional();
    const hidesAt = after(server.ctx.clock.now(), HOUR);
    const setStatus = (status) =>
        server.db.rows('UPDATE providers SET subscription_status = $2, plan_lists_until = $3 WHERE id = $1', [
            pro.provider.id,
            status,
            hidesAt,
        ]);
    await setStatus('past_due');
    await assertMissing(pro, []);
    await server.setClock(hidesAt, { runJobs: false });
    await assertMissing(pro, ['past_due']);
    await setStatus('active');
    await assertMissing(pro, ['plan']);
});
