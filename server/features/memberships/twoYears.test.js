import assert from 'node:assert/strict';
import { test } from 'node:test';

import { after, DAY, HOUR } from '@packstring/rules/durations';
import { PLANS } from '@packstring/rules/plans';
import fc from 'fast-check';

import { book, startTestServer, TEST_START } from '../../testing/index.js';
import { subscriber } from '../../testing/plans.js';

const server = await startTestServer();

const PRICES = { bronze: 1499, silver: 3499, gold: 7499 };
const FEES_ON_400_DOLLARS = { bronze: 2500, silver: 500 };
const END = after(TEST_START, 731 * DAY);

const step = fc.record({
    action: fc.constantFrom('subscribe', 'change', 'change', 'switch', 'cancel', 'book', 'settle'),
    plan: fc.constantFrom(...PLANS),
    outcomes: fc.array(fc.constantFrom('success', 'declined', 'cancelled', 'unreachable', 'lost', 'pending'), {
        maxLength: 3,
    }),
    settlement: fc.constantFrom('success', 'declined'),
    hours: fc.constantFrom(0, 0, 1, 24, 24, 167, 168, 15 * 24, 31 * 24, 70 * 24),
    runJobs: fc.constantFrom(true, true, false),
});

/** Sells one day, if the provider can be booked now, and gives the booking with the fee that it must keep. */
async function sellADay(pro, date) {
    const { listed, plan } = await pro.get('/pro/profile');
    if (!listed || plan === 'gold') return [];
    await server.forceOutcomes();
    const { id } = await book(await server.hunter(), await pro.addSlot({ date }));
    return [[id, FEES_ON_400_DOLLARS[plan]]];
}

async function act(pro, { action, plan, settlement }) {
    if (action === 'settle') return server.settle(settlement);
    const [path, body] = action === 'switch' ? ['change', { plan, now: true }] : [action, { plan }];
    const answer = await pro.try.post(`/billing/${path}`, body);
    assert.ok([200, 409].includes(answer.status), JSON.stringify(answer.body));
}

async function liveTwoYears(pro, steps) {
    const fees = [];
    let now = new Date(TEST_START);
    for (let index = 0; now < END; index++) {
        const next = steps[index % steps.length];
        if (next.action === 'book')
            fees.push(
                ...(await sellADay(
                    pro,
                    after(now, (30 + index) * DAY)
                        .toISOString()
                        .slice(0, 10),
                )),
            );
        await server.forceOutcomes(...next.outcomes);
        if (next.action !== 'book') await act(pro, next);
        // Steps come round again until the two years are over, so each round must move the clock.
        now = after(now, next.hours * HOUR + (index % steps.length === 0 ? 20 * DAY : 0));
        await pro.travel(now, { runJobs: next.runJobs });
    }
    await server.forceOutcomes();
    await server.settle('success');
    await pro.travel(after(now, 2 * DAY));
    return fees;
}

const sum = (amounts) => amounts.reduce((total, cents) => total + cents, 0);

function assertEachPeriodChargedOnce(paid) {
    const months = paid.filter(({ kind }) => kind !== 'upgrade');
    months.forEach((month, index) => {
        const days = (new Date(month.coversUntil) - new Date(month.coversFrom)) / DAY;
        assert.ok(days >= 28 && days <= 31, `a period of ${days} days`);
        assert.ok(index === 0 || month.coversFrom >= months[index - 1].coversUntil, 'two charges cover one day');
        assert.equal(month.amountCents, PRICES[month.plan]);
        const charges = paid.filter(({ coversUntil }) => coversUntil === month.coversUntil);
        const highestPrice = Math.max(...charges.map(({ plan }) => PRICES[plan]));
        assert.ok(
            sum(charges.map(({ amountCents }) => amountCents)) <= highestPrice,
            'a period cost more than its plan',
        );
    });
}

test('over two years of changes, failures and clock jumps, each period is charged once and fees stay frozen', async () => {
    const seen = new Set();
    const property = fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 50 }), async (steps) => {
        const pro = await subscriber(server);
        const fees = await liveTwoYears(pro, steps);

        const history = (await pro.all('/billing/history')).reverse();
        const paid = history.filter(({ state }) => state === 'paid');
        assertEachPeriodChargedOnce(paid);
        assert.deepEqual(
            history.filter(({ state }) => !['paid', 'failed', 'refunded'].includes(state)),
            [],
        );
        assert.equal(sum(await pro.money()), sum(paid.map(({ amountCents }) => amountCents)));

        const { subscriptionStatus, renewsAt, endsAt } = await pro.status();
        if (subscriptionStatus === 'active') assert.equal(renewsAt ?? endsAt, paid.at(-1).coversUntil);
        for (const [id, feeCents] of fees) assert.equal((await pro.get(`/bookings/${id}`)).platformFeeCents, feeCents);

        for (const { kind, state } of history) seen.add(kind).add(state);
        for (const [, feeCents] of fees) seen.add(feeCents);
    });
    await fc.assert(property, { seed: 20270901, numRuns: Number(process.env.PROPERTY_RUNS ?? 6), endOnFailure: true });
    for (const wanted of ['renewal', 'upgrade', 'failed', 'refunded', 500, 2500])
        assert.ok(seen.has(wanted), `never met ${wanted}`);
});
