import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { after, HOUR, MINUTE } from '@packstring/rules/durations';

import { assertRefused, book, hold, nextChange, orderFor, startTestServer, TEST_START } from '../../testing/index.js';

const server = await startTestServer();
const atMinute = (minutes, options) => server.setClock(after(TEST_START, minutes * MINUTE), options);
const tryHold = (hunter, slots, fields) => hunter.try.post('/bookings', orderFor(slots, fields));
const bookedOf = async (pro) => (await pro.get('/pro/slots?from=2027-09-01&to=2027-12-31')).items.map((s) => s.booked);

async function addDays(pro, rates) {
    const slots = [];
    for (const [index, rateCents] of rates.entries()) {
        slots.push(await pro.addSlot({ date: `2027-10-1${index}`, rateCents }));
    }
    return slots;
}

beforeEach(() => atMinute(0));

test('a party of 3 at $6,500 takes three of four places, and a party of 2 no longer fits', async () => {
    const pro = await server.professional({ service: { priceUnit: 'person', priceCents: 6500_00 } });
    const camp = await pro.addSlot({ startLocal: '2027-10-10T06:00', endLocal: '2027-10-14T18:00', capacity: 4 });
    const booking = await book(await server.hunter(), camp, { quantity: 3 });
    const { subtotalCents, platformFeeCents } = await pro.get(`/bookings/${booking.id}`);
    assert.deepEqual([subtotalCents, platformFeeCents, await bookedOf(pro)], [19500_00, 980_00, [3]]);

    const error = await assertRefused(tryHold(await server.hunter(), camp, { quantity: 2 }), 409, 'slot_unavailable');
    assert.equal(error.message, 'Slot no longer available');
});

test('three days cost their three rates and take one place each, whatever the party', async () => {
    const pro = await server.professional({ service: { priceUnit: 'day', priceCents: 600_00 } });
    const days = await addDays(pro, [undefined, undefined, 750_00]);
    const booking = await book(await server.hunter(), days, { quantity: 3 });
    const { subtotalCents, platformFeeCents } = await pro.get(`/bookings/${booking.id}`);
    assert.deepEqual([subtotalCents, platformFeeCents, await bookedOf(pro)], [1950_00, 102_50, [1, 1, 1]]);
});

test('with the middle day full, no day is taken', async () => {
    const pro = await server.professional({ service: { priceUnit: 'day' } });
    const days = await addDays(pro, [undefined, undefined, undefined]);
    await hold(await server.hunter(), days[1]);
    await assertRefused(tryHold(await server.hunter(), days), 409, 'slot_unavailable');
    assert.deepEqual(await bookedOf(pro), [0, 1, 0]);
});

test('a repeat gives the same hold, and a change replaces it without gaining time', async () => {
    const pro = await server.professional({ service: { priceUnit: 'person' } });
    const slot = await pro.addSlot({ date: '2027-10-10', capacity: 3 });
    const hunter = await server.hunter();
    const first = await hold(hunter, slot, { quantity: 2 });
    await atMinute(4);
    assert.equal((await hold(hunter, slot, { quantity: 2 })).id, first.id);

    await assertRefused(tryHold(hunter, slot, { quantity: 4 }), 409, 'slot_unavailable');
    assert.equal((await hunter.get(`/bookings/${first.id}`)).status, 'held');

    const second = await hold(hunter, slot, { quantity: 3 });
    assert.equal(second.holdExpiresAt, first.holdExpiresAt);
    assert.deepEqual(await bookedOf(pro), [3]);
    assert.deepEqual(
        (await hunter.all('/bookings?when=unpaid')).map(({ id }) => id),
        [second.id],
    );
    await assertRefused(hunter.try.post(`/bookings/${first.id}/pay`), 409, 'hold_expired');
});

test('a hold is not replaced while its payment is under way', async () => {
    const pro = await server.professional({ service: { priceUnit: 'person' } });
    const slot = await pro.addSlot({ date: '2027-10-10', capacity: 3 });
    const hunter = await server.hunter();
    const { id } = await hold(hunter, slot);
    await server.forceOutcomes('pending');
    await hunter.post(`/bookings/${id}/pay`);
    await assertRefused(tryHold(hunter, slot, { quantity: 2 }), 409, 'payment_under_way');
});

test('a hold is dead at ten minutes, before any sweep', async () => {
    const pro = await server.professional();
    const slot = await pro.addSlot({ date: '2027-10-10' });
    const [slow, next] = [await server.hunter(), await server.hunter()];
    const { id } = await hold(slow, slot);
    await server.setClock(after(TEST_START, 10 * MINUTE - 1), { runJobs: false });
    await assertRefused(tryHold(next, slot), 409, 'slot_unavailable');

    await atMinute(10, { runJobs: false });
    assert.equal((await slow.get(`/bookings/${id}`)).status, 'failed');
    assert.equal((await hold(next, slot)).status, 'held');
    await assertRefused(slow.try.post(`/bookings/${id}/pay`), 409, 'hold_expired');
    assert.deepEqual(await bookedOf(pro), [1]);
});

test('a hunter has at most three live holds, and five unpaid with one provider in an hour', async () => {
    const pro = await server.professional();
    const days = await addDays(pro, Array(4).fill());
    const hunter = await server.hunter();
    for (const day of days.slice(0, 3)) await hold(hunter, day);
    await assertRefused(tryHold(hunter, days[3]), 409, 'too_many_holds');

    await atMinute(10);
    for (const day of days.slice(0, 2)) await hold(hunter, day);
    const { retryAt } = await assertRefused(tryHold(hunter, days[3]), 409, 'too_many_holds');
    assert.equal(retryAt, after(TEST_START, HOUR).toISOString());
    await server.setClock(retryAt);
    assert.equal((await hold(hunter, days[3])).status, 'held');
});

test('a price that changed is reported, and a held price no longer changes', async () => {
    const pro = await server.professional();
    const slot = await pro.addSlot({ date: '2027-10-10' });
    const hunter = await server.hunter();
    const error = await assertRefused(tryHold(hunter, slot, { expectedSubtotalCents: 350_00 }), 409, 'price_changed');
    assert.equal(error.subtotalCents, 400_00);

    const { id } = await hold(hunter, slot, { expectedSubtotalCents: 400_00 });
    await pro.patch(`/pro/services/${pro.service.id}`, { title: 'Renamed', priceCents: 900_00 });
    const { booking } = await hunter.post(`/bookings/${id}/pay`);
    assert.deepEqual([booking.subtotalCents, booking.serviceTitle], [400_00, 'Guided day']);
});

test('a guide sells until the start, and a tracker until the end', async () => {
    const night = { startLocal: '2027-09-01T17:00', endLocal: '2027-09-02T02:00' };
    const guided = await (await server.professional()).addSlot(night);
    const tracked = await (await server.professional({ service: { category: 'blood_tracking' } })).addSlot(night);
    await server.setClock('2027-09-02T05:00:00Z');
    const hunter = await server.hunter();
    await assertRefused(tryHold(hunter, guided), 409, 'slot_unavailable');
    assert.equal((await book(hunter, tracked)).status, 'confirmed');
});

test('orders that the service cannot take are refused with their cause', async () => {
    const pro = await server.professional({ service: { priceUnit: 'item', priceCents: 999, maxPartySize: 5 } });
    const days = await addDays(pro, [undefined, undefined]);
    const other = await pro.addService();
    const hunter = await server.hunter();
    const causeOf = async (slots, fields) =>
        (await assertRefused(tryHold(hunter, slots, fields), 400, 'invalid_input')).message;
    assert.match(await causeOf(days[0]), /smallest booking/);
    assert.match(await causeOf(days[0], { quantity: 6 }), /at most 5/);
    assert.match(await causeOf(days), /one slot at a time/);
    assert.match(await causeOf([days[0], days[0]]), /twice/);
    assert.match(await causeOf(days[0], { serviceId: other.id }), /another service/);
});

test('nobody books their own business, a hidden one, or one that moved to Gold', async () => {
    const pro = await server.professional();
    const days = await addDays(pro, [undefined, undefined]);
    const hunter = await server.hunter();
    await assertRefused(tryHold(pro, days[0]), 403, 'own_business');

    await server.db.rows('UPDATE providers SET visible = $2 WHERE id = $1', [pro.provider.id, false]);
    await assertRefused(tryHold(hunter, days[0]), 404, 'not_found');
    await server.db.rows('UPDATE providers SET visible = $2 WHERE id = $1', [pro.provider.id, true]);

    const { id } = await hold(hunter, days[0]);
    await pro.post('/billing/change', { plan: 'gold' });
    await assertRefused(tryHold(hunter, days[1]), 403, 'books_on_website');
    assert.equal((await hunter.post(`/bookings/${id}/pay`)).outcome, 'success');
});

test('a hold shows live to the provider and to whoever watches the calendar', async () => {
    const pro = await server.professional();
    const slot = await pro.addSlot({ date: '2027-10-10' });
    const watcher = await (await server.hunter()).connect();
    await watcher.emitWithAck('calendar:watch', { providerId: pro.provider.id });
    const told = Promise.all([nextChange(watcher, 'calendar'), nextChange(await pro.connect(), 'bookings')]);
    await hold(await server.hunter(), slot);
    assert.deepEqual(await told, ['calendar', 'bookings']);
});
