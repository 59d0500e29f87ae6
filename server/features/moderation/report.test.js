import assert from 'node:assert/strict';
import { test } from 'node:test';

import { after, DAY } from '@packstring/rules/durations';

import { paidScene } from '../../testing/bookingScene.js';
import { assertRefused, startTestServer, TEST_START } from '../../testing/index.js';

const server = await startTestServer();

const reportsAbout = (pro) =>
    server.db.rows('SELECT kind, reporter_id, reported_id, details FROM reports WHERE provider_id = $1 ORDER BY seq', [
        pro.provider.id,
    ]);

test('either member reports a thread or disputes a booking, and nobody else', async () => {
    const { pro, hunter, path } = await paidScene(server);
    const thread = await hunter.post('/conversations', { providerId: pro.provider.id });
    const stranger = await server.hunter();
    const report = { reason: 'other', details: ' Never came. ' };
    const expected = [];
    for (const [kind, url] of Object.entries({ thread: `/conversations/${thread.id}`, booking: path })) {
        await assertRefused(stranger.try.post(`${url}/report`, report), 404, 'not_found');
        for (const [from, about] of [
            [hunter, pro],
            [pro, hunter],
        ]) {
            await from.post(`${url}/report`, report);
            expected.push({ kind, reporterId: from.user.id, reportedId: about.user.id, details: 'Never came.' });
        }
    }
    assert.deepEqual(await reportsAbout(pro), expected);
    assert.equal((await hunter.get(path)).status, 'confirmed');
});

test('a reported profile stays listed, and a repeat adds nothing while the report is open', async () => {
    const [pro, hunter] = await Promise.all([server.professional(), server.hunter()]);
    const url = `/providers/${pro.provider.id}/report`;
    const [first, second] = await Promise.all([1, 2].map(() => hunter.post(url, { reason: 'unlicensed' })));
    assert.deepEqual(second, first);
    assert.equal((await pro.get('/pro/profile')).listed, true);

    await server.db.rows('UPDATE reports SET closed_at = $2 WHERE id = $1', [first.id, TEST_START]);
    assert.notEqual((await hunter.post(url, { reason: 'unlicensed' })).id, first.id);
    await assertRefused(pro.try.post(url, { reason: 'scam' }), 403, 'own_business');
    assert.ok((await assertRefused(hunter.try.post(url, { reason: 'no_show' }), 400, 'invalid_input')).fields.reason);
    assert.ok((await assertRefused(hunter.try.post(url, { reason: 'other' }), 400, 'invalid_input')).fields.details);
});

test('one person files at most 20 reports a day', async () => {
    const [pro, hunter] = await Promise.all([server.professional(), server.hunter()]);
    const file = (_, index) =>
        hunter.try.post(`/providers/${pro.provider.id}/report`, { reason: 'scam', details: `Number ${index}` });
    const refusals = (await Promise.all(Array.from({ length: 21 }, file))).filter(({ status }) => status === 429);
    assert.deepEqual(
        refusals.map(({ body }) => body.error.retryAt),
        [after(TEST_START, DAY).toISOString()],
    );
    assert.equal((await reportsAbout(pro)).length, 20);
});
