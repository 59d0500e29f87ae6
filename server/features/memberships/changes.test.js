import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefused, book, hold, MEEKER, nextChange, startTestServer } from '../../testing/index.js';
import { subscriber } from '../../testing/plans.js';

const server = await startTestServer();

const DAY_10 = '2027-09-11T12:00:00.000Z';
const RENEWAL = '2027-10-01T12:00:00.000Z';
const SUCCESS = { outcome: 'success' };

async function newcomer() {
    const pro = await server.hunter({ roles: ['hunter', 'pro'] });
    await pro.put('/pro/profile', { businessName: 'New', categories: ['guide'], serviceRadiusMiles: 5, ...MEEKER });
    return pro;
}

test('the plans are the rows of PlanConfig', async () => {
    const { items } = await (await server.hunter()).get('/billing/plans');
    assert.deepEqual(items, [
        { plan: 'bronze', monthlyCents: 1499, flatFeeCents: 500, percentBps: 500, inAppBooking: true },
        { plan: 'silver', monthlyCents: 3499, flatFeeCents: 500, percentBps: 0, inAppBooking: true },
        { plan: 'gold', monthlyCents: 7499, flatFeeCents: 0, percentBps: 0, inAppBooking: false },
    ]);
});

test('requests that make no sense are refused and charge nothing', async () => {
    const pro = await subscriber(server);
    const [hunter, fresh] = [await server.hunter(), await newcomer()];
    await assertRefused(hunter.try.post('/billing/subscribe', { plan: 'bronze' }), 403, 'pro_only');
    await assertRefused(fresh.try.post('/billing/subscribe', { plan: 'platinum' }), 400, 'invalid_input');
    await assertRefused(fresh.try.get('/billing/preview?action=change'), 400, 'invalid_input');
    await assertRefused(fresh.try.post('/billing/change', { plan: 'silver' }), 409, 'no_plan');
    await assertRefused(fresh.try.post('/billing/subscribe', { plan: 'gold' }), 409, 'website_required');
    await assertRefused(pro.try.post('/billing/subscribe', { plan: 'silver' }), 409, 'already_subscribed');
    assert.deepEqual(await pro.money(), [1499]);
    assert.equal((await hunter.get('/billing/status')).plan, 'none');
});

test('a first payment that fails starts nothing, and one whose answer is lost is taken once', async () => {
    const { money } = await subscriber(server);
    const pro = await newcomer();
    for (const forced of ['declined', 'cancelled', 'unreachable', 'lost']) {
        await server.forceOutcomes(forced);
        const reason = forced === 'lost' ? 'unreachable' : forced;
        assert.deepEqual(await pro.post('/billing/subscribe', { plan: 'silver' }), { outcome: 'failure', reason });
        assert.equal((await pro.get('/billing/status')).plan, 'none');
    }
    assert.deepEqual(await pro.post('/billing/subscribe', { plan: 'silver' }), SUCCESS);
    assert.deepEqual(await pro.post('/billing/subscribe', { plan: 'silver' }), SUCCESS);
    assert.deepEqual(await money(), [1499, 3499]);
    const { items } = await pro.get('/billing/history');
    assert.deepEqual(
        items.map(({ state, reason }) => reason ?? state),
        ['paid', 'cancelled', 'declined'],
    );
});

test('Bronze to Gold with 20 of 30 days left costs $40.00, as previewed, and the renewal date stays', async () => {
    const pro = await subscriber(server);
    await pro.travel(DAY_10);
    const { kind, chargeCents, after } = await pro.get('/billing/preview?action=change&plan=gold');
    assert.deepEqual([kind, chargeCents, after.renewsAt, after.renewalCents], ['upgrade', 4000, RENEWAL, 7499]);

    await assertRefused(
        pro.try.post('/billing/change', { plan: 'gold', expectedChargeCents: 3999 }),
        409,
        'price_changed',
    );
    const told = nextChange(await pro.connect(), 'billing');
    assert.deepEqual(await pro.change('gold', { expectedChargeCents: 4000 }), SUCCESS);
    await told;
    assert.deepEqual(await pro.change('gold', { expectedChargeCents: 4000 }), SUCCESS);
    assert.deepEqual(await pro.status(), { ...after, slotsToReview: 0 });
    assert.deepEqual(await pro.money(), [1499, 4000]);
});

test('a downgrade waits for the renewal and can be undone', async () => {
    const pro = await subscriber(server, { plan: 'gold' });
    await pro.change('bronze');
    await pro.change('gold');
    assert.equal((await pro.status()).nextPlan, null);
    await pro.change('silver');
    const { plan, nextPlan, renewalCents } = await pro.status();
    assert.deepEqual([plan, nextPlan, renewalCents], ['gold', 'silver', 3499]);

    await pro.travel(RENEWAL);
    assert.equal((await pro.status()).plan, 'silver');
    assert.deepEqual(await pro.money(), [7499, 3499]);
});

test('switching down now gives no credit, and going back up in that period costs nothing', async () => {
    const pro = await subscriber(server, { plan: 'silver' });
    await pro.travel(DAY_10);
    await pro.change('bronze', { now: true });
    assert.equal((await pro.status()).plan, 'bronze');
    await pro.change('silver');
    await pro.change('bronze', { now: true });
    await pro.change('gold');
    assert.deepEqual(await pro.money(), [3499, 2667]);
});

test('a declined or pending upgrade changes nothing until it succeeds', async () => {
    const pro = await subscriber(server);
    await pro.post('/billing/cancel');
    const before = await pro.status();
    await server.forceOutcomes('declined', 'pending');
    assert.equal((await pro.change('silver')).reason, 'declined');
    assert.deepEqual(await pro.status(), before);
    assert.equal((await pro.change('silver')).outcome, 'pending');
    assert.equal((await pro.change('silver')).outcome, 'pending');
    assert.deepEqual(await pro.status(), {
        ...before,
        openCharge: { kind: 'upgrade', plan: 'silver', amountCents: 2000 },
    });

    await server.settle('success');
    const { plan, endsAt, openCharge } = await pro.status();
    assert.deepEqual([plan, endsAt, openCharge], ['silver', null, null]);
    assert.deepEqual(await pro.money(), [1499, 2000]);
});

for (const [event, happen] of Object.entries({
    'it was called off': (pro) => pro.change('bronze'),
    'the plan was cancelled': (pro) => pro.post('/billing/cancel'),
    'the period ended': (pro) => pro.travel(RENEWAL),
    'the website was cleared': (pro) => pro.patch('/pro/profile', { websiteUrl: null }),
})) {
    test(`an upgrade that succeeds after ${event} is refunded`, async () => {
        const pro = await subscriber(server);
        await server.forceOutcomes('pending');
        await pro.change('gold');
        await happen(pro);
        await server.settle('success');

        const { plan, openCharge } = await pro.status();
        assert.deepEqual([plan, openCharge], ['bronze', null]);
        assert.deepEqual((await pro.money()).slice(-2), [6000, -6000]);
        assert.equal((await pro.all('/billing/history')).find(({ kind }) => kind === 'upgrade').state, 'refunded');
    });
}

test('an upgrade that never reached the gateway is given up after a day', async () => {
    const pro = await subscriber(server);
    await server.forceOutcomes('unreachable');
    await pro.change('silver');
    await pro.travel(DAY_10);
    assert.equal((await pro.status()).openCharge, null);
    await pro.change('silver');
    assert.deepEqual(await pro.money(), [1499, 1333]);
});

test('a cancelled plan runs to its end, can be resumed until then, and deletes nothing', async () => {
    const pro = await subscriber(server);
    await pro.post('/billing/cancel');
    await pro.change('bronze');
    assert.equal((await pro.status()).renewsAt, RENEWAL);
    await pro.post('/billing/cancel');
    assert.deepEqual(await pro.post('/billing/cancel'), SUCCESS);

    await pro.travel('2027-10-01T11:59:59.000Z');
    assert.equal(await pro.isListed(), true);
    await pro.travel(RENEWAL, { runJobs: false });
    assert.deepEqual([await pro.isListed(), (await pro.status()).subscriptionStatus], [false, 'canceled']);

    await pro.travel('2027-10-20T00:00:00.000Z');
    await pro.post('/billing/subscribe', { plan: 'silver' });
    assert.deepEqual([await pro.isListed(), (await pro.status()).renewsAt], [true, '2027-11-20T00:00:00.000Z']);
    assert.deepEqual(await pro.money(), [1499, 3499]);
});

test('Gold closes every future slot and keeps bookings and holds; leaving it reopens nothing', async () => {
    const pro = await subscriber(server);
    const hunter = await server.hunter();
    const partSold = await pro.addSlot({ date: '2027-10-09', capacity: 3 });
    const held = await hold(hunter, await pro.addSlot({ date: '2027-10-10' }));
    await pro.addSlot({ date: '2027-10-11' });
    const booking = await book(hunter, partSold);

    const preview = await pro.get('/billing/preview?action=change&plan=gold');
    assert.deepEqual([preview.slotsClosing, preview.bookingsKept], [3, 1]);
    await pro.change('gold');
    assert.equal((await hunter.post(`/bookings/${held.id}/pay`)).booking.status, 'confirmed');
    const kept = await pro.get(`/bookings/${booking.id}`);
    assert.deepEqual([kept.status, kept.platformFeeCents], ['confirmed', 2500]);

    await pro.change('silver', { now: true });
    const { items } = await pro.get('/pro/slots?from=2027-10-01&to=2027-10-31');
    assert.deepEqual(
        items.map(({ closed }) => closed),
        [true, true, true],
    );
    assert.equal((await pro.status()).slotsToReview, 3);
});

test('leaving Gold without a payout account is previewed, and hides the profile until one exists', async () => {
    const pro = await subscriber(server, { plan: 'gold' });
    assert.equal((await pro.get('/billing/preview?action=change&plan=silver&now=true')).needsPayout, true);
    await pro.change('silver', { now: true });
    assert.deepEqual((await pro.get('/pro/profile')).missing, ['payout']);
    await pro.post('/pro/payout');
    assert.equal(await pro.isListed(), true);
});

test('the adviser’s figures are sales less refunds, over the months since the first', async () => {
    const pro = await subscriber(server);
    assert.deepEqual(await pro.get('/billing/recent-sales'), { months: 0, salesCents: 0, bookings: 0 });
    const hunter = await server.hunter();
    await book(hunter, await pro.addSlot({ date: '2027-12-01' }));
    const refunded = await book(hunter, await pro.addSlot({ date: '2027-12-02' }));
    await hunter.post(`/bookings/${refunded.id}/cancel`);
    await pro.travel('2027-11-15T12:00:00.000Z');
    assert.deepEqual(await pro.get('/billing/recent-sales'), { months: 3, salesCents: 400_00, bookings: 1 });
});
