import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefused, startTestServer } from '../../testing/index.js';
import { uploadPhoto } from '../../testing/pictures.js';
import { forgetVisitors } from './index.js';

const server = await startTestServer();
const hunter = await server.hunter();

const pathOf = (pro) => `/providers/${pro.provider.id}`;

test('Gold is listed without payout, and cannot clear its website', async () => {
    const pro = await server.professional({ plan: 'gold' });
    assert.equal((await hunter.get(pathOf(pro))).inAppBooking, false);
    for (const path of ['/pro/profile', '/pro/showcase']) {
        const error = await assertRefused(pro.try.patch(path, { websiteUrl: '' }), 400, 'invalid_input');
        assert.match(error.fields.websiteUrl, /Gold needs a website/);
    }
});

test('the custom profile shows only on Gold, and is kept for a return', async () => {
    const pro = await server.professional({ plan: 'gold' });
    const coverUrl = await uploadPhoto(pro);
    const featuredServiceId = pro.service.id;
    await pro.patch('/pro/showcase', { coverUrl, accentColor: 'a3c', highlights: [' Horses ', '', 'Horses'] });
    await pro.patch('/pro/showcase', { tagline: 'High country elk', featuredServiceId });
    const showcase = {
        coverUrl,
        logoUrl: null,
        tagline: 'High country elk',
        accentColor: '#AA33CC',
        highlights: ['Horses'],
        featuredServiceId,
    };
    assert.deepEqual((await hunter.get(pathOf(pro))).showcase, showcase);
    await pro.patch('/pro/profile', { photos: [] });
    assert.equal((await hunter.try.get(coverUrl)).status, 200);

    await pro.post('/pro/payout');
    await pro.post('/billing/change', { plan: 'silver', now: true });
    assert.equal((await hunter.get(pathOf(pro))).showcase, null);
    assert.deepEqual((await pro.get('/pro/profile')).showcase, showcase);
    await assertRefused(pro.try.patch('/pro/showcase', { tagline: 'x' }), 403, 'gold_only');
    await assertRefused(pro.try.get('/pro/insights'), 403, 'gold_only');
});

test('only an own, active service is featured, and only an own photo is shown', async () => {
    const [pro, rival] = [await server.professional({ plan: 'gold' }), await server.professional()];
    for (const theirs of [{ featuredServiceId: rival.service.id }, { logoUrl: await uploadPhoto(rival) }]) {
        const error = await assertRefused(pro.try.patch('/pro/showcase', theirs), 400, 'invalid_input');
        assert.deepEqual(Object.keys(error.fields), Object.keys(theirs));
    }
    const retired = await pro.addService();
    await pro.patch('/pro/showcase', { featuredServiceId: retired.id });
    await pro.delete(`/pro/services/${retired.id}`);
    assert.equal((await hunter.get(pathOf(pro))).showcase.featuredServiceId, null);
});

test("views and taps count a person once in each of the provider's days, and never the owner", async () => {
    await server.setClock('2027-09-30T18:00:00Z');
    const [pro, other] = [await server.professional({ plan: 'gold' }), await server.hunter()];
    const visit = (client) => Promise.all([client.get(pathOf(pro)), client.post(`${pathOf(pro)}/website-taps`)]);
    await Promise.all([visit(hunter), visit(hunter), visit(pro), other.get(pathOf(pro))]);
    await (await server.hunter()).get(`${pathOf(pro)}?ahead=true`);
    // Still 30 September in Denver.
    await server.setClock('2027-10-01T05:59:59Z');
    await visit(hunter);
    await server.setClock('2027-10-01T06:00:00Z');
    await forgetVisitors(server.ctx, server.ctx.clock.now());
    assert.deepEqual(await server.db.rows('SELECT * FROM counted_visits'), []);
    await visit(hunter);

    const { year, months } = await pro.get('/pro/insights');
    assert.deepEqual([year, months.length], [2027, 12]);
    assert.deepEqual(
        months.filter(({ views }) => views > 0),
        [
            { month: '2027-09', views: 2, websiteTaps: 1 },
            { month: '2027-10', views: 1, websiteTaps: 1 },
        ],
    );
    assert.deepEqual((await pro.get('/pro/insights?year=2026')).months[8], {
        month: '2026-09',
        views: 0,
        websiteTaps: 0,
    });
});
