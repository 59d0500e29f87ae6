import assert from 'node:assert/strict';
import { test } from 'node:test';

import { spanOfDates, toInstant, toLocalMonth, toLocalTime } from './localTime.js';

const DENVER = 'America/Denver';

test('a skipped hour moves forward and a doubled hour is its first occurrence', () => {
    assert.equal(toInstant('2028-03-12T02:30', DENVER).toISOString(), '2028-03-12T09:30:00.000Z');
    assert.equal(toInstant('2027-11-07T01:30', DENVER).toISOString(), '2027-11-07T07:30:00.000Z');
});

test('an instant is shown on the provider’s wall clock', () => {
    assert.equal(toLocalTime('2027-11-08T13:00:00Z', DENVER), '2027-11-08T06:00');
    assert.equal(toLocalMonth('2027-04-01T05:59:59Z', DENVER), '2027-03');
});

test('the day on which clocks go back lasts 25 hours', () => {
    const { start, end } = spanOfDates('2027-11-07', '2027-11-07', DENVER);
    assert.equal((end - start) / 3_600_000, 25);
});
