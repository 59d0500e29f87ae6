import assert from 'node:assert/strict';
import { test } from 'node:test';

import { orderProblem, platformFee, quote } from './pricing.js';

const slot = (day, rateCents = null) => ({ id: `slot ${day}`, start: `2027-10-0${day}T12:00:00Z`, rateCents });
const order = (priceUnit, priceCents, quantity, slots = [slot(1)]) => ({
    service: { priceUnit, priceCents },
    slots,
    quantity,
});

test('quantity sets price and places per person and per item, and neither per day or flat', () => {
    const priced = ['person', 'item', 'day', 'flat'].map((unit) => quote(order(unit, 100_00, 3)));
    assert.deepEqual(
        priced.map(({ subtotalCents, places }) => [subtotalCents, places]),
        [
            [300_00, 3],
            [300_00, 3],
            [100_00, 1],
            [100_00, 1],
        ],
    );
});

test('days add up their own rates, earliest first', () => {
    const { lines, subtotalCents } = quote(order('day', 600_00, 3, [slot(3, 750_00), slot(1), slot(2)]));
    assert.deepEqual(
        lines.map((line) => line.amountCents),
        [600_00, 600_00, 750_00],
    );
    assert.equal(subtotalCents, 1950_00);
});

test('the Bronze percentage rounds half up', () => {
    const fees = [1000, 1009, 1010, 1050].map((cents) => platformFee(cents, { flatFeeCents: 500, percentBps: 500 }));
    assert.deepEqual(fees, [550, 550, 551, 553]);
});

test('a subtotal under $10 is refused, not rounded up', () => {
    assert.match(orderProblem(order('item', 999, 1)).message, /\$10\.00/);
    assert.equal(orderProblem(order('item', 500, 2)), null);
});
