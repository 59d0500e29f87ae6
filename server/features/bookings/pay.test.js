import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { after, MINUTE } from '@packstring/rules/durations';

import { holdingScene, paidScene } from '../../testing/bookingScene.js';
import { assertRefused, startTestServer, TEST_START } from '../../testing/index.js';

const server = await startTestServer();
const atMinute = (minutes, options) => server.setClock(after(TEST_START, minutes * MINUTE), options);

beforeEach(() => atMinute(0));

test('Bronze keeps $25 of $400, and Silver $5 of $2,000', async () => {
    const bronze = await (await paidScene(server)).read();
    assert.deepEqual([bronze.status, bronze.platformFeeCents, bronze.providerNetCents], ['confirmed', 25_00, 375_00]);
    assert.deepEqual(
        bronze.history.map(({ event }) => event),
        ['held', 'paid', 'confirmed'],
    );

    const silver = await (await paidScene(server, { plan: 'silver', service: { priceCents: 2000_00 } })).read();
    assert.deepEqual([silver.platformFeeCents, silver.providerNetCents], [5_00, 1995_00]);
});

test('the gateway is told the payout account and the fee', async () => {
    const { paymentRef } = await (await paidScene(server)).read();
    const told = await server.db.row('SELECT payout_account, fee_cents FROM gateway.operations WHERE key = $1', [
        paymentRef,
    ]);
    assert.match(told.payoutAccount, /^local-/);
    assert.equal(told.feeCents, 25_00);
});

test('the hunter sees meeting instructions once paid, and never the fee', async () => {
    const scene = await holdingScene(server, { service: { meetingInstructions: 'At the second gate' } });
    assert.equal((await scene.hunter.get(scene.path)).meetingInstructions, null);
    const { booking } = await scene.pay();
    assert.equal(booking.meetingInstructions, 'At the second gate');
    assert.doesNotMatch(JSON.stringify(booking), /fee|net/i);
});

for (const reason of ['declined', 'cancelled', 'unreachable']) {
    test(`${reason} at minute 2 keeps the hold, and success at minute 9 charges once`, async () => {
        const scene = await holdingScene(server);
        await atMinute(2);
        await server.forceOutcomes(reason);
        const failed = await scene.pay();
        assert.deepEqual([failed.outcome, failed.reason, failed.booking.status], ['failure', reason, 'held']);
        assert.equal(failed.booking.holdExpiresAt, after(TEST_START, 10 * MINUTE).toISOString());

        await atMinute(9);
        assert.equal((await scene.pay()).booking.status, 'confirmed');
        assert.equal((await scene.pay()).outcome, 'success');
        assert.deepEqual(await scene.moved(), ['charge 40000']);
    });
}

test('when the answer is lost, paying again confirms with the one charge', async () => {
    const scene = await holdingScene(server);
    await server.forceOutcomes('lost');
    assert.equal((await scene.pay()).reason, 'unreachable');
    assert.equal((await scene.pay()).booking.status, 'confirmed');
    assert.deepEqual(await scene.moved(), ['charge 40000']);
});

test('when the answer is lost and the hunter does nothing, the server finds the payment', async () => {
    const scene = await holdingScene(server);
    await server.forceOutcomes('lost');
    await scene.pay();
    await atMinute(1);
    assert.equal((await scene.read()).status, 'confirmed');
});

test('an attempt that never reached the gateway is not sent once the hold is dead', async () => {
    const scene = await holdingScene(server);
    await server.forceOutcomes('unreachable');
    await scene.pay();
    await atMinute(11);
    await assertRefused(scene.hunter.try.post(`${scene.path}/pay`), 409, 'hold_expired');
    await atMinute(25 * 60);
    assert.deepEqual([await scene.moved(), (await scene.read()).paymentState], [[], null]);
});

test('a pending payment confirms with the fee of the plan at its start', async () => {
    const scene = await holdingScene(server);
    await server.forceOutcomes('pending');
    assert.equal((await scene.pay()).outcome, 'pending');
    await scene.pro.post('/billing/change', { plan: 'silver' });
    await server.settle('success');
    const { status, platformFeeCents } = await scene.read();
    assert.deepEqual([status, platformFeeCents], ['confirmed', 25_00]);
});

test('a new attempt after a refusal takes the fee of the plan at that moment', async () => {
    const scene = await holdingScene(server);
    await server.forceOutcomes('pending');
    await scene.pay();
    await server.settle('declined');
    await scene.pro.post('/billing/change', { plan: 'silver' });
    await scene.pay();
    assert.equal((await scene.read()).platformFeeCents, 5_00);
});

test('pending at minute 9 and success at minute 11 fails the booking and returns the money', async () => {
    const scene = await holdingScene(server);
    await atMinute(9);
    await server.forceOutcomes('pending');
    await scene.pay();
    await atMinute(11, { runJobs: false });
    await server.settle('success');

    const { status, refundState } = await scene.read();
    assert.deepEqual([status, refundState, await scene.booked()], ['failed', 'sent', 0]);
    assert.deepEqual([await scene.moved(), await scene.ledger()], [['charge 40000', 'refund 40000'], []]);
    const notices = await server.db.rows('SELECT kind FROM notices WHERE user_id = $1', [scene.hunter.user.id]);
    assert.deepEqual(notices, [{ kind: 'payment_returned' }]);
});

test('a payment that succeeds after the hunter gave up is returned', async () => {
    const scene = await holdingScene(server);
    await server.forceOutcomes('pending');
    await scene.pay();
    assert.equal((await scene.hunter.post(`${scene.path}/cancel`, { holdOnly: true })).status, 'failed');
    await server.settle('success');
    assert.deepEqual(await scene.moved(), ['charge 40000', 'refund 40000']);
});

test('giving up never cancels a booking that was paid meanwhile', async () => {
    const scene = await paidScene(server);
    await assertRefused(scene.hunter.try.post(`${scene.path}/cancel`, { holdOnly: true }), 409, 'already_paid');
});

test('only its hunter can pay for a booking', async () => {
    const scene = await holdingScene(server);
    await assertRefused(scene.pro.try.post(`${scene.path}/pay`), 403, 'hunter_only');
    await assertRefused((await server.hunter()).try.post(`${scene.path}/pay`), 404, 'not_found');
    assert.deepEqual(await scene.moved(), []);
});
