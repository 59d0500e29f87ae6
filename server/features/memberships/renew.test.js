import assert from 'node:assert/strict';
import { test } from 'node:test';

import { after, DAY, HOUR, MINUTE } from '@packstring/rules/durations';

import { assertRefused, book, startTestServer } from '../../testing/index.js';
import { subscriber } from '../../testing/plans.js';
import { renewDuePlans } from './index.js';

const server = await startTestServer();

const RENEWAL = '2027-10-01T12:00:00.000Z';
const NEXT_RENEWAL = '2027-11-01T12:00:00.000Z';
const later = (elapsed) => after(RENEWAL, elapsed).toISOString();

const failureNotices = (pro) =>
    server.db.rows("SELECT data FROM notices WHERE user_id = $1 AND kind = 'renewal_failed'", [pro.user.id]);

/** A provider whose renewal failed at RENEWAL, and whose card goes on being declined. */
async function pastDue(options) {
    const pro = await subscriber(server, options);
    await server.forceOutcomes(...Array(40).fill('declined'));
    await pro.travel(RENEWAL);
    return pro;
}

async function payNow(pro, plan = 'bronze') {
    await server.forceOutcomes();
    assert.deepEqual(await pro.post('/billing/subscribe', { plan }), { outcome: 'success' });
}

test('a server that was down catches up, each period once, and keeps the 31st', async () => {
    const pro = await subscriber(server, { at: '2027-12-31T12:00:00.000Z' });
    await pro.travel('2028-04-15T00:00:00.000Z');
    await pro.travel('2028-04-15T00:00:00.000Z');
    const history = await pro.all('/billing/history');
    assert.deepEqual(
        history.map(({ coversUntil }) => coversUntil.slice(0, 10)),
        ['2028-04-30', '2028-03-31', '2028-02-29', '2028-01-31'],
    );
    assert.deepEqual(await pro.money(), [1499, 1499, 1499, 1499]);
});

test('the history of two years comes in pages, newest first', async () => {
    const pro = await subscriber(server);
    await pro.travel('2029-09-01T12:00:00.000Z');
    const starts = (await pro.all('/billing/history')).map(({ coversFrom }) => coversFrom);
    assert.equal(new Set(starts).size, 25);
    assert.deepEqual(starts, starts.toSorted().reverse());
});

test('a request that comes before the sweep renews first', async () => {
    const pro = await subscriber(server);
    await pro.travel(RENEWAL, { runJobs: false });
    await pro.change('silver');
    await pro.travel(RENEWAL);
    assert.deepEqual(await pro.money(), [1499, 1499, 2000]);
});

test('past due for 167 h 59 min is listed, for 168 h hidden, and bookings stay', async () => {
    const pro = await subscriber(server);
    const booking = await book(await server.hunter(), await pro.addSlot({ date: '2027-12-01' }));
    await server.forceOutcomes('declined', 'declined');
    await pro.travel(RENEWAL);
    const { subscriptionStatus, hidesAt } = await pro.status();
    assert.deepEqual([subscriptionStatus, hidesAt], ['past_due', later(168 * HOUR)]);

    await pro.travel(later(168 * HOUR - MINUTE));
    assert.equal(await pro.isListed(), true);
    await pro.travel(later(168 * HOUR), { runJobs: false });
    assert.equal(await pro.isListed(), false);
    assert.equal((await pro.get(`/bookings/${booking.id}`)).status, 'confirmed');
});

test('a failed renewal is told once, retried once a day, and recovers with its date', async () => {
    const pro = await pastDue();
    for (const elapsed of [HOUR, DAY - MINUTE, DAY, DAY + HOUR]) await pro.travel(later(elapsed));
    assert.equal((await pro.all('/billing/history')).filter(({ state }) => state === 'failed').length, 2);
    const notices = await failureNotices(pro);
    assert.deepEqual(
        notices.map(({ data }) => data),
        [{ plan: 'bronze', amountCents: 1499, hidesAt: later(168 * HOUR) }],
    );

    await server.forceOutcomes();
    await pro.travel(later(2 * DAY));
    const { subscriptionStatus, renewsAt } = await pro.status();
    assert.deepEqual([subscriptionStatus, renewsAt], ['active', NEXT_RENEWAL]);
    assert.deepEqual(await pro.money(), [1499, 1499]);
});

test('paying by hand keeps the date within the grace, and starts a new period after it', async () => {
    const early = await pastDue();
    await early.travel(later(6 * DAY));
    await payNow(early);
    await payNow(early);
    assert.equal((await early.status()).renewsAt, NEXT_RENEWAL);
    assert.deepEqual(await early.money(), [1499, 1499]);

    const late = await pastDue();
    await late.travel(later(10 * DAY));
    await payNow(late);
    assert.deepEqual([await late.isListed(), (await late.status()).renewsAt], [true, '2027-11-11T12:00:00.000Z']);
});

test('while past due a provider pays first or moves down', async () => {
    const pro = await pastDue({ plan: 'silver' });
    await assertRefused(pro.try.post('/billing/change', { plan: 'gold' }), 409, 'past_due');
    await pro.change('bronze');
    const { plan, subscriptionStatus, hidesAt } = await pro.status();
    assert.deepEqual([plan, subscriptionStatus, hidesAt], ['bronze', 'past_due', later(168 * HOUR)]);
    await payNow(pro);
    assert.deepEqual(await pro.money(), [3499, 1499]);
});

test('after 30 days past due, or on cancelling, the plan is canceled and never charged again', async () => {
    const ignored = await pastDue();
    await ignored.travel(later(30 * DAY - MINUTE));
    assert.equal((await ignored.status()).subscriptionStatus, 'past_due');
    await server.forceOutcomes();
    await ignored.travel(later(30 * DAY));
    assert.equal((await ignored.get('/pro/profile')).subscriptionStatus, 'canceled');
    await ignored.travel(later(90 * DAY));
    assert.deepEqual(await ignored.money(), [1499]);

    const leaving = await pastDue();
    await leaving.post('/billing/cancel');
    assert.deepEqual([await leaving.isListed(), (await leaving.status()).subscriptionStatus], [false, 'canceled']);
});

test('a renewal whose answer is lost is paid once, and nobody is told that it failed', async () => {
    const pro = await subscriber(server);
    await server.forceOutcomes('lost');
    await pro.travel(RENEWAL);
    assert.equal((await pro.status()).renewsAt, NEXT_RENEWAL);
    assert.deepEqual(await failureNotices(pro), []);
    assert.deepEqual(await pro.money(), [1499, 1499]);
});

test('a renewal that never reached the gateway is past due, and is tried again the next day', async () => {
    const pro = await subscriber(server);
    await server.forceOutcomes('unreachable');
    await pro.travel(RENEWAL);
    assert.equal((await pro.status()).subscriptionStatus, 'past_due');
    await pro.travel(later(DAY));
    assert.equal((await pro.status()).subscriptionStatus, 'active');
    assert.deepEqual(await pro.money(), [1499, 1499]);
});

test('a pending renewal is never doubled, and counts as past due after a day', async () => {
    const pro = await subscriber(server);
    await server.forceOutcomes('pending');
    await pro.travel(RENEWAL);
    assert.equal((await pro.status()).subscriptionStatus, 'active');
    assert.equal((await pro.post('/billing/subscribe', { plan: 'bronze' })).outcome, 'pending');
    await pro.travel(later(DAY));
    assert.equal((await pro.status()).subscriptionStatus, 'past_due');
    await server.settle('success');
    assert.equal((await pro.status()).renewsAt, NEXT_RENEWAL);
    assert.deepEqual(await pro.money(), [1499, 1499]);
});

for (const moneyMoved of [false, true]) {
    test(`a server that dies ${moneyMoved ? 'after' : 'before'} the gateway takes a renewal charges it once`, async () => {
        const pro = await subscriber(server);
        await pro.travel(RENEWAL, { runJobs: false });
        const { ctx } = server;
        async function charge(request) {
            if (moneyMoved) await ctx.gateway.charge(request);
            throw new Error('killed');
        }
        await assert.rejects(renewDuePlans({ ...ctx, gateway: { charge } }, ctx.clock.now()), /killed/);

        await pro.travel(later(MINUTE));
        assert.equal((await pro.status()).renewsAt, NEXT_RENEWAL);
        assert.deepEqual(await pro.money(), [1499, 1499]);
    });
}
