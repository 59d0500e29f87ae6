import assert from 'node:assert/strict';
import { test } from 'node:test';

import { after, DAY, MINUTE } from '@packstring/rules/durations';
import fc from 'fast-check';

import { orderFor, startTestServer, TEST_START } from '../../testing/index.js';

const server = await startTestServer();

const outcome = fc.constantFrom('success', 'success', 'pending', 'declined', 'cancelled', 'unreachable', 'lost');
const recentBooking = fc.nat(3);
const command = (name, fields, weight = 1) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), ...fields }),
});

const commands = fc.array(
    fc.oneof(
        command('hold', { hunter: fc.nat(2), choice: fc.nat(4), quantity: fc.integer({ min: 1, max: 3 }) }, 5),
        command('pay', { recentBooking, outcome }, 7),
        command('cancel', { recentBooking, outcome, byProvider: fc.boolean() }, 2),
        command('finish', { recentBooking, outcome, action: fc.constantFrom('complete', 'refund') }, 2),
        command('settle', { outcome: fc.constantFrom('success', 'declined') }),
        command('wait', { elapsed: fc.constantFrom(4 * MINUTE, 11 * MINUTE, DAY / 2, DAY), runJobs: fc.boolean() }, 2),
    ),
    { minLength: 35, maxLength: 35 },
);

async function newMarket() {
    await server.forceOutcomes();
    await server.setClock(TEST_START);
    const pro = await server.professional({ service: { priceUnit: 'person', priceCents: 123_45 } });
    const serviceId = (await pro.addService({ priceUnit: 'day', priceCents: 610_10 })).id;
    const camp = await pro.addSlot({ date: '2027-09-05', capacity: 5 });
    const days = [];
    for (const date of ['2027-09-02', '2027-09-05', '2027-09-06'])
        days.push(await pro.addSlot({ serviceId, date, capacity: 2 }));
    const hunters = [await server.hunter(), await server.hunter(), await server.hunter()];
    return { pro, hunters, choices: [camp, camp, days, days.slice(1), days[0]], bookings: [], now: TEST_START };
}

async function carryOut(market, step) {
    const { pro, hunters, choices, bookings } = market;
    if (step.name === 'settle') return server.settle(step.outcome);
    if (step.name === 'wait') return server.setClock((market.now = after(market.now, step.elapsed)), step);
    if (step.name === 'hold') {
        const hunter = hunters[step.hunter];
        const { status, body } = await hunter.try.post(
            '/bookings',
            orderFor(choices[step.choice], { quantity: step.quantity }),
        );
        assert.ok(status === 200 || status === 409, JSON.stringify(body));
        return status === 200 && bookings.unshift({ id: body.id, hunter });
    }
    const booking = bookings[step.recentBooking % bookings.length];
    if (!booking) return;
    await server.forceOutcomes(step.outcome);
    const caller = step.byProvider || step.action ? pro : booking.hunter;
    const { status, body } = await caller.try.post(`/bookings/${booking.id}/${step.action ?? step.name}`);
    assert.ok(status === 200 || status === 409, JSON.stringify(body));
}

const sum = (items, amountOf) => items.reduce((total, item) => total + amountOf(item), 0);

/** Checks what must hold at every moment, and gives the provider's bookings. */
async function checkBooks({ pro }) {
    const bookings = await pro.all('/pro/bookings');
    const live = bookings.filter((booking) => ['held', 'confirmed'].includes(booking.status) || booking.completedAt);
    for (const slot of (await pro.get('/pro/slots?from=2027-09-01&to=2027-09-30')).items) {
        const onSlot = live.filter(({ slotIds }) => slotIds.includes(slot.id));
        assert.equal(
            slot.booked,
            sum(onSlot, ({ priceUnit, quantity }) => (priceUnit === 'person' ? quantity : 1)),
        );
    }

    const movements = await server.movements();
    const ledger = await server.db.rows('SELECT * FROM ledger WHERE provider_id = $1', [pro.provider.id]);
    // The two may differ only while the booking itself says that an answer is awaited or a refund owed.
    for (const { id } of bookings.filter(({ paymentState, refundState }) => !paymentState && refundState !== 'owed')) {
        const ofBooking = (records) => records.filter(({ bookingId }) => bookingId === id);
        assert.equal(
            sum(ofBooking(movements), ({ kind, amountCents }) => (kind === 'charge' ? amountCents : -amountCents)),
            sum(ofBooking(ledger), ({ amountCents }) => amountCents),
        );
        assert.ok(ofBooking(movements).filter(({ kind }) => kind === 'charge').length <= 1);
    }
    return bookings;
}

test('whatever happens, places equal the live bookings’ and the gateway’s money equals the ledger’s', async () => {
    const endings = new Set();
    const property = fc.asyncProperty(commands, async (steps) => {
        const market = await newMarket();
        for (const step of steps) {
            await carryOut(market, step);
            await checkBooks(market);
        }
        await server.forceOutcomes();
        await server.settle('success');
        await server.setClock(after(market.now, 8 * DAY));
        for (const { status, paymentState, refundState } of await checkBooks(market)) {
            assert.ok(!paymentState && refundState !== 'owed');
            endings.add(refundState ? `${status}, money back` : status);
        }
    });
    await fc.assert(property, { seed: 20_270_901, numRuns: 10, endOnFailure: true });
    assert.deepEqual([...endings].sort(), [
        'canceled',
        'completed',
        'failed',
        'failed, money back',
        'refunded, money back',
    ]);
});
