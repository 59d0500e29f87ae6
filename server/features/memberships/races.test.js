import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefused, startTestServer } from '../../testing/index.js';
import { subscriber } from '../../testing/plans.js';
import { changePlan, renewDuePlans } from './index.js';

// The embedded database runs one transaction at a time, so only on PostgreSQL do these also contend for locks.
const server = await startTestServer();
const { ctx } = server;

const RENEWAL = '2027-10-01T12:00:00.000Z';

const together = (count, act) => Promise.all(Array.from({ length: count }, act));

/** A context whose gateway runs `meanwhile` before it answers a charge. */
const interrupted = (meanwhile) => ({
    ...ctx,
    gateway: { ...ctx.gateway, charge: (request) => meanwhile().then(() => ctx.gateway.charge(request)) },
});

test('ten taps on Subscribe, and ten on Upgrade, each move money once', async () => {
    const pro = await subscriber(server);
    await pro.post('/billing/cancel');
    await pro.travel(RENEWAL);
    const answers = [
        ...(await together(10, () => pro.post('/billing/subscribe', { plan: 'silver' }))),
        ...(await together(10, () => pro.change('gold'))),
    ];
    assert.deepEqual(answers, Array(20).fill({ outcome: 'success' }));
    assert.deepEqual(await pro.money(), [1499, 3499, 4000]);
});

test('sweeps on several servers and a payment by hand share one renewal', async () => {
    const pro = await subscriber(server);
    await pro.travel(RENEWAL, { runJobs: false });
    await Promise.all([
        together(4, () => renewDuePlans(ctx, ctx.clock.now())),
        together(4, () => pro.post('/billing/subscribe', { plan: 'bronze' })),
    ]);
    assert.equal((await pro.status()).renewsAt, '2027-11-01T12:00:00.000Z');
    assert.deepEqual(await pro.money(), [1499, 1499]);
});

test('while one upgrade is with the gateway, the same one joins it and another must wait', async () => {
    const pro = await subscriber(server);
    const slow = interrupted(async () => {
        await assertRefused(pro.try.post('/billing/change', { plan: 'gold' }), 409, 'payment_under_way');
        assert.equal((await pro.change('silver')).outcome, 'success');
    });
    assert.equal((await changePlan(slow, pro.user, { plan: 'silver' })).outcome, 'success');
    assert.deepEqual(await pro.money(), [1499, 2000]);
});

test('a renewal that is with the gateway when the plan is cancelled goes back', async () => {
    const pro = await subscriber(server);
    await pro.travel(RENEWAL, { runJobs: false });
    await renewDuePlans(
        interrupted(() => pro.post('/billing/cancel')),
        ctx.clock.now(),
    );
    assert.equal((await pro.status()).subscriptionStatus, 'canceled');
    assert.deepEqual(await pro.money(), [1499, 1499, -1499]);
});
