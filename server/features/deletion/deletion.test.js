import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';

import { listDataTables } from '../../db/catalog.js';
import { paidScene } from '../../testing/bookingScene.js';
import { threadScene } from '../../testing/chat.js';
import { assertRefused, book, startTestServer, TEST_START } from '../../testing/index.js';

const server = await startTestServer();

async function tablesHolding(text) {
    const found = [];
    for (const { name } of await listDataTables({ query: async (sql) => ({ rows: await server.db.rows(sql) }) })) {
        if (await server.db.row(`SELECT FROM ${name} t WHERE t::text ILIKE $1`, [`%${text}%`])) found.push(name);
    }
    return found;
}

const addPhoto = (user) =>
    server.db.rows("INSERT INTO photos (owner_id, list_size, full_size, idle_since) VALUES ($1, 'a', 'a', $2)", [
        user.id,
        TEST_START,
    ]);

test('a provider’s bookings are refunded, the plan ends, and no table keeps their details', async () => {
    const scene = await paidScene(server, {
        account: { email: 'quillon@example.com', displayName: 'Quillon' },
        profile: {
            businessName: 'Quillon Camps',
            bio: 'By Quillon',
            licenceNumber: 'QUILLON-1',
            baseLat: 40.123456,
            websiteUrl: 'https://quillon.example.com/',
        },
        service: { meetingInstructions: 'At Quillon’s gate', included: 'Quillon’s mules', resource: 'Quillon' },
    });
    await scene.pro.post('/billing/change', { plan: 'silver' });
    const preview = await scene.pro.get('/me/deletion');
    assert.deepEqual(preview.business, { name: 'Quillon Camps', hasPlan: true });
    assert.deepEqual(
        preview.bookings.map(({ side, refundCents }) => [side, refundCents]),
        [['provider', 400_00]],
    );

    await scene.pro.delete('/me');

    assert.equal((await scene.hunter.get(scene.path)).status, 'refunded');
    assert.deepEqual(await scene.moved(), ['charge 40000', 'refund 40000']);
    await assertRefused(scene.hunter.try.get(`/providers/${scene.pro.provider.id}`), 404, 'not_found');
    assert.deepEqual([await tablesHolding('quillon'), await tablesHolding('40.123456')], [[], []]);
    const plan = await server.db.row('SELECT due_at FROM memberships WHERE provider_id = $1', [scene.pro.provider.id]);
    assert.equal(plan.dueAt, null);
});

test('a Gold provider can delete their account', async () => {
    const gold = await server.professional({ plan: 'gold' });
    await gold.delete('/me');
    await assertRefused(gold.try.get('/me'), 401, 'signed_out');
});

test('the sweep finishes a deletion that a crash cut short', async () => {
    const scene = await paidScene(server);
    await server.db.rows('SELECT erase_person($1, NULL, $2)', [scene.hunter.user.id, TEST_START]);
    await server.db.rows('INSERT INTO unfinished_deletions VALUES ($1)', [scene.hunter.user.id]);
    await server.setClock(TEST_START);
    assert.deepEqual([(await scene.read()).status, await scene.booked()], ['refunded', 0]);
});

test('a hunter’s bookings follow the normal policy, and no table keeps their address, name or texts', async () => {
    const hunter = await server.hunter({ email: 'zephyrine@example.com', displayName: 'Zephyrine' });
    const { pro, asHunter } = await threadScene(server, { hunter });
    const ids = [];
    for (const date of ['2027-09-02', '2027-09-05', '2027-11-08']) {
        ids.push((await book(hunter, await pro.addSlot({ date }), { notes: 'Zephyrine’s notes' })).id);
    }
    await server.setClock('2027-09-04T12:00:00.000Z');
    await hunter.post(`/bookings/${ids[0]}/review`, { rating: 5, text: 'Zephyrine’s review' });
    await asHunter.say('Zephyrine’s message');
    await addPhoto(hunter.user);
    assert.deepEqual(await tablesHolding('zephyrine'), [
        'public.bookings',
        'public.messages',
        'public.reviews',
        'public.users',
    ]);
    assert.deepEqual(
        (await hunter.get('/me/deletion')).bookings.map(({ refundCents }) => refundCents),
        [0, 400_00],
    );

    await Promise.all([once(asHunter.socket, 'disconnect'), hunter.delete('/me')]);

    await assertRefused(hunter.try.get('/me'), 401, 'signed_out');
    const kept = await Promise.all(ids.map((id) => pro.get(`/bookings/${id}`)));
    assert.deepEqual(
        kept.map(({ status }) => status),
        ['completed', 'canceled', 'refunded'],
    );
    assert.deepEqual(await tablesHolding('zephyrine'), []);
    assert.deepEqual(await tablesHolding(hunter.user.id), [
        'public.bookings',
        'public.charges',
        'public.conversations',
        'public.users',
    ]);
    assert.notEqual((await server.signIn('zephyrine@example.com')).user.id, hunter.user.id);
});
