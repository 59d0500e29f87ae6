import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bestInAppPlan, breakEvenCents, monthlyCosts } from './planAdvice.js';
import { periodEndAfter, upgradeCents } from './plans.js';

const PLANS = [
    { plan: 'bronze', monthlyCents: 1499, flatFeeCents: 500, percentBps: 500, inAppBooking: true },
    { plan: 'silver', monthlyCents: 3499, flatFeeCents: 500, percentBps: 0, inAppBooking: true },
    { plan: 'gold', monthlyCents: 7499, flatFeeCents: 0, percentBps: 0, inAppBooking: false },
];

test('a renewal on the 31st falls on the last day of a short month, then returns to the 31st', () => {
    const anchor = new Date('2027-12-31T23:30:00Z');
    const ends = [periodEndAfter(anchor, anchor)];
    while (ends.length < 5) ends.push(periodEndAfter(anchor, ends.at(-1)));
    assert.deepEqual(
        ends.map((end) => end.toISOString().slice(0, 16)),
        ['2028-01-31T23:30', '2028-02-29T23:30', '2028-03-31T23:30', '2028-04-30T23:30', '2028-05-31T23:30'],
    );
});

test('an upgrade charges the difference for the share of the period left, rounded half up', () => {
    const period = { periodStart: new Date('2027-09-01Z'), periodEnd: new Date('2027-10-01Z') };
    const cents = (highestCents, monthlyCents, day) =>
        upgradeCents({ ...period, highestCents }, monthlyCents, new Date(`${day}Z`));
    assert.equal(cents(1499, 7499, '2027-09-11'), 4000);
    assert.equal(cents(1499, 3499, '2027-09-11'), 1333);
    assert.equal(cents(1499, 1500, '2027-09-16'), 1);
    assert.equal(cents(7499, 3499, '2027-09-11'), 0);
    assert.equal(cents(1499, 3499, '2027-08-01'), 2000);
});

test('Silver beats Bronze above $400 of sales a month', () => {
    const advice = (salesCents) => bestInAppPlan(monthlyCosts(PLANS, { salesCents, bookings: 2 }));
    assert.equal(breakEvenCents(PLANS[0], PLANS[1]), 400_00);
    assert.deepEqual(
        [399_00, 400_00, 401_00].map(advice).map(({ plan, savingCents }) => [plan, savingCents]),
        [
            ['bronze', 5],
            ['bronze', 0],
            ['silver', 5],
        ],
    );
});

test('a season is spread over its months, and Gold is never advised as a way to book in the app', () => {
    const costs = monthlyCosts(PLANS, { salesCents: 60_000_00, bookings: 120, months: 12 });
    assert.deepEqual(
        costs.map(({ totalCents }) => totalCents),
        [314_99, 84_99, 74_99],
    );
    assert.equal(bestInAppPlan(costs).plan, 'silver');
});
