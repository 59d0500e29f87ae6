import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefused, book, hold, orderFor, startTestServer } from '../../testing/index.js';

const server = await startTestServer();

const pathOf = (pro) => `/pro/services/${pro.service.id}`;

test('a service keeps its fields, and its category joins the profile', async () => {
    const pro = await server.professional();
    const fields = { category: 'blood_tracking', included: 'Dog and handler', maxPartySize: 2, durationHours: 1.5 };
    const tracking = await pro.addService({ ...fields, resource: ' Dale  and Blue ' });
    assert.deepEqual(tracking, { ...tracking, ...fields, resource: 'Dale and Blue', bookableUntil: 'end' });
    assert.equal(pro.service.bookableUntil, 'start');

    const changes = { category: 'butcher', maxPartySize: null, resource: null };
    assert.deepEqual(await pro.patch(`/pro/services/${tracking.id}`, changes), { ...tracking, ...changes });
    assert.deepEqual((await pro.get('/pro/profile')).categories, ['guide', 'blood_tracking', 'butcher']);
    assert.deepEqual(
        (await pro.all('/pro/services')).map(({ id }) => id),
        [pro.service.id, tracking.id],
    );
});

test('a flat price under $10 is refused however it is reached', async () => {
    const pro = await server.professional({ service: { priceUnit: 'item', priceCents: 9_99 } });
    const cheap = { ...pro.service, priceUnit: 'flat' };
    for (const request of [pro.try.post('/pro/services', cheap), pro.try.patch(pathOf(pro), { priceUnit: 'flat' })]) {
        assert.match((await assertRefused(request, 400, 'invalid_input')).fields.priceCents, /at least \$10/);
    }
    assert.equal((await pro.patch(pathOf(pro), { priceUnit: 'flat', priceCents: 10_00 })).priceUnit, 'flat');
    await assertRefused(pro.try.patch(pathOf(pro), { priceCents: 250_000_01 }), 400, 'invalid_input');
});

test('the unit is locked by a live hold or an upcoming booking, and the price is not', async () => {
    const [pro, hunter] = [await server.professional(), await server.hunter()];
    const booking = await hold(hunter, await pro.addSlot({ date: '2027-10-09' }));
    const changeUnit = () => pro.try.patch(pathOf(pro), { priceUnit: 'person' });
    await assertRefused(changeUnit(), 409, 'unit_locked');
    await hunter.post(`/bookings/${booking.id}/pay`);
    await assertRefused(changeUnit(), 409, 'unit_locked');

    await pro.patch(pathOf(pro), { priceUnit: 'flat', priceCents: 500_00 });
    assert.equal((await hunter.get(`/bookings/${booking.id}`)).subtotalCents, 400_00);
    await hunter.post(`/bookings/${booking.id}/cancel`);
    assert.equal((await changeUnit()).status, 200);
});

test('the unit cannot change to one that its blocks would break', async () => {
    const pro = await server.professional({ service: { priceUnit: 'person' } });
    await pro.addSlot({ startLocal: '2027-10-09T06:00', endLocal: '2027-10-13T18:00', rateCents: 8_00 });
    for (const priceUnit of ['day', 'flat']) {
        await assertRefused(pro.try.patch(pathOf(pro), { priceUnit }), 409, 'blocks_do_not_fit');
    }
    assert.equal((await pro.patch(pathOf(pro), { priceUnit: 'item' })).priceUnit, 'item');
});

test('deleting a service stops its sale and keeps its bookings', async () => {
    const [pro, hunter] = [await server.professional(), await server.hunter()];
    const slot = await pro.addSlot({ date: '2027-10-09', capacity: 2 });
    const booking = await book(hunter, slot);
    const other = await pro.addService();

    assert.equal((await pro.delete(pathOf(pro))).active, false);
    assert.equal((await pro.delete(pathOf(pro))).active, false);
    await assertRefused(pro.try.patch(pathOf(pro), { active: true }), 404, 'not_found');
    assert.deepEqual(await pro.all('/pro/services'), [other]);
    assert.equal((await hunter.get(`/bookings/${booking.id}`)).status, 'confirmed');
    const { status } = await hunter.try.post('/bookings', orderFor(slot));
    assert.ok([404, 409].includes(status), `answered ${status}`);

    await pro.delete(`/pro/services/${other.id}`);
    assert.deepEqual((await pro.get('/pro/profile')).missing, ['service']);
});

test("another business's service is not found", async () => {
    const [pro, rival] = [await server.professional(), await server.professional()];
    await assertRefused(rival.try.patch(pathOf(pro), { priceCents: 10_00 }), 404, 'not_found');
    await assertRefused(rival.try.delete(pathOf(pro)), 404, 'not_found');
});
