import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { formatCents, parseDollars, shareOf } from './money.js';

test('prices are read as people type them', () => {
    const typed = { '1,250.50': 125050, '$2,000': 200000, ' 19.99 ': 1999, '$ 40.5': 4050, '.5': 50, '75 USD': 7500 };
    for (const [text, cents] of Object.entries(typed)) assert.deepEqual(parseDollars(text), { cents }, text);
});

test('a doubtful price gets a message that names the cause', () => {
    const causes = {
        '12,34': /point for cents/,
        '1e3': /digits only/,
        '-5': /negative/,
        10.999: /two digits/,
        '1,23,456': /commas/,
        '': /Enter an amount/,
    };
    for (const [text, cause] of Object.entries(causes)) assert.match(parseDollars(text).problem, cause, text);
});

test('a formatted amount reads back as itself', () => {
    const readsBack = (cents, short) => parseDollars(formatCents(cents, { short })).cents === cents;
    fc.assert(fc.property(fc.nat(), fc.boolean(), readsBack), { seed: 1 });
    assert.equal(formatCents(-37500), '−$375.00');
});

test('a share rounds half up, exactly, at any size', () => {
    assert.deepEqual([shareOf(1, 1, 2), shareOf(1, 49, 100)], [1, 0]);
    assert.equal(shareOf(12_500_000_001, 2_000_000_001, 4_000_000_002), 6_250_000_001);
});
