import assert from 'node:assert/strict';
import { test } from 'node:test';

import ICAL from 'ical.js';

import { assertRefused, book, startTestServer } from '../../testing/index.js';

const server = await startTestServer();

async function scene(service) {
    const [pro, hunter] = await Promise.all([server.professional({ service }), server.hunter()]);
    const slots = [];
    for (const [day, rateCents] of [[10], [11], [12, 900_00]])
        slots.push(await pro.addSlot({ date: `2027-10-${day}`, rateCents }));
    const booked = async () => (await pro.get('/pro/slots')).items.map((slot) => slot.booked);
    return { pro, hunter, slots, booked };
}

async function propose(side, { id }, slots) {
    const { proposal } = await side.post(`/bookings/${id}/move`, { slotIds: slots.map((slot) => slot.id) });
    return { proposalId: proposal.id };
}

const eventsIn = (file) => new ICAL.Component(ICAL.parse(String(file))).getAllSubcomponents('vevent');
const valuesOf = (event, ...names) => names.map((name) => String(event.getFirstPropertyValue(name)));

test('an accepted move takes the places along, and keeps the price, the fee and the earlier deadline', async () => {
    const { pro, hunter, slots, booked } = await scene({ priceUnit: 'day' });
    const { id } = await book(hunter, slots.slice(0, 2));
    const before = await pro.get(`/bookings/${id}`);
    const answer = await propose(hunter, before, slots.slice(1));
    assert.deepEqual(await booked(), [1, 1, 0]);
    await assertRefused(hunter.try.post(`/bookings/${id}/move/accept`, answer), 403, 'own_proposal');
    await pro.post(`/bookings/${id}/move/accept`, answer);

    const moved = await pro.get(`/bookings/${id}`);
    const terms = (b) => [b.subtotalCents, b.platformFeeCents, b.refundDeadline, b.lines.map((l) => l.amountCents)];
    assert.deepEqual(terms(moved), terms(before));
    assert.deepEqual([moved.start, moved.end, moved.history.at(-1).event], [slots[1].start, slots[2].end, 'moved']);
    assert.deepEqual(await booked(), [0, 1, 1]);
    await hunter.post(`/bookings/${id}/cancel`, {});
    assert.deepEqual(await booked(), [0, 0, 0]);
    await assertRefused(pro.try.post(`/bookings/${id}/move/accept`, answer), 409, 'not_movable');
});

test('a replaced proposal or a slot sold meanwhile moves nothing', async () => {
    const { pro, hunter, slots, booked } = await scene();
    const booking = await book(hunter, slots[0]);
    const path = `/bookings/${booking.id}/move`;
    const replaced = await propose(pro, booking, [slots[2]]);
    const answer = await propose(pro, booking, [slots[1]]);
    await assertRefused(hunter.try.post(`${path}/accept`, replaced), 409, 'proposal_changed');

    const stranger = await server.hunter();
    await book(stranger, slots[1]);
    await assertRefused(stranger.try.post(`${path}/accept`, answer), 404, 'not_found');
    await assertRefused(hunter.try.post(`${path}/accept`, answer), 409, 'slot_unavailable');
    await assertRefused(hunter.try.post(path, { slotIds: [slots[1].id] }), 409, 'slot_unavailable');
    await assertRefused(hunter.try.post(path, { slotIds: booking.slotIds }), 400, 'invalid_input');
    assert.deepEqual(await hunter.post(`${path}/decline`, answer), { proposal: null });
    assert.deepEqual(await booked(), [1, 1, 0]);
});

test('calendar files keep their ids through a move and a cancellation, and text stays text', async () => {
    const { pro, hunter, slots } = await scene();
    const notes = 'Élan; one, two\nEND:VEVENT\nBEGIN:VEVENT';
    const booking = await book(hunter, slots[1], { notes });
    const [first, ...others] = eventsIn(await hunter.get(`/bookings/${booking.id}/calendar.ics`));
    assert.deepEqual(others, []);
    assert.ok(first.getFirstPropertyValue('description').endsWith(notes));

    await hunter.post(`/bookings/${booking.id}/move/accept`, await propose(pro, booking, [slots[0]]));
    assert.equal((await hunter.get(`/bookings/${booking.id}`)).refundDeadline, '2027-10-07T12:00:00.000Z');
    await hunter.post(`/bookings/${booking.id}/cancel`, {});
    const { path } = await pro.post('/pro/feed', {});
    const [last] = eventsIn(await server.anyone.get(path));
    assert.deepEqual(valuesOf(last, 'uid', 'status', 'dtstart'), [
        ...valuesOf(first, 'uid'),
        'CANCELLED',
        '2027-10-10T12:00:00Z',
    ]);
    assert.ok(last.getFirstPropertyValue('sequence') > first.getFirstPropertyValue('sequence'));
});

test('a feed dies when it is revoked, and with its provider', async () => {
    const pro = await server.professional();
    const revoked = await pro.post('/pro/feed', {});
    await pro.delete('/pro/feed');
    const { path } = await pro.post('/pro/feed', {});
    await assertRefused(server.anyone.try.get(revoked.path), 404, 'not_found');
    assert.deepEqual(eventsIn(await server.anyone.get(path)), []);
    await server.db.rows('UPDATE providers SET deleted_at = $2 WHERE id = $1', [
        pro.provider.id,
        server.ctx.clock.now(),
    ]);
    await assertRefused(server.anyone.try.get(path), 404, 'not_found');
});
