import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CATEGORIES } from '@packstring/rules/categories';
import { PRICE_UNITS } from '@packstring/rules/pricing';

import { book, startTestServer } from '../testing/index.js';
import { addSampleData } from './index.js';

const server = await startTestServer();
const accounts = await addSampleData(server.ctx);
const hunter = await server.signIn(accounts[0].email);

const distinct = (values) => [...new Set(values)].sort();

test('forty listed businesses, marked as sample, cover every category, plan and price unit', async () => {
    const cards = await hunter.all('/providers');
    const profiles = await Promise.all(cards.map(({ id }) => hunter.get(`/providers/${id}`)));
    assert.equal(profiles.length, 40);
    assert.ok(profiles.every(({ isSample, photos }) => isSample && photos.length > 0));
    assert.deepEqual(distinct(profiles.flatMap(({ categories }) => categories)), distinct(CATEGORIES));
    assert.deepEqual(distinct(profiles.map(({ plan }) => plan)), ['bronze', 'gold', 'silver']);
    const units = profiles.flatMap(({ services }) => services.map(({ priceUnit }) => priceUnit));
    assert.deepEqual(distinct(units), distinct(PRICE_UNITS));
});

test('the sample accounts have a history, and the hunter can book', async () => {
    assert.deepEqual(distinct((await hunter.all('/bookings')).map(({ status }) => status)), ['completed', 'confirmed']);
    const outfitter = await server.signIn(accounts[1].email);
    const statuses = distinct((await outfitter.all('/pro/bookings')).map(({ status }) => status));
    assert.deepEqual(statuses, ['completed', 'confirmed', 'refunded']);

    const { items } = await hunter.get(`/providers/${(await outfitter.get('/pro/profile')).id}/slots`);
    assert.equal(
        (
            await book(
                hunter,
                items.find(({ available }) => available),
            )
        ).status,
        'confirmed',
    );
});

test('a database that has users is left as it is', async () => {
    const countUsers = () => server.db.row('SELECT count(*) FROM users');
    const before = await countUsers();
    assert.deepEqual(await addSampleData(server.ctx), accounts);
    assert.deepEqual(await countUsers(), before);
});

test('sample data never meets a gateway that moves real money', async () => {
    await assert.rejects(addSampleData({ ...server.ctx, gateway: { movesRealMoney: true } }), /real payment gateway/);
});
