import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { occurrences, timeSeason } from './blocks.js';
import { addDays, inZone, toLocalTime } from './localTime.js';

const TERMS = { priceUnit: 'person', timeZone: 'America/Denver', now: new Date('2027-09-01T12:00:00Z') };

const season = (startLocal, endLocal, repeat, terms) =>
    timeSeason({ startLocal, endLocal, repeat }, { ...TERMS, ...terms });
const startsOf = (blocks) => blocks.map(({ start }) => start.toISOString());
const refusedAt = (field, pattern) => (refusal) => pattern.test(refusal.details.fields[field]);

test('Sundays at 15:00 keep their local time when the clocks go back', () => {
    const blocks = season('2027-10-31T15:00', '2027-10-31T18:00', { weekdays: [7], until: '2027-11-14' });
    assert.deepEqual(startsOf(blocks), [
        '2027-10-31T21:00:00.000Z',
        '2027-11-07T22:00:00.000Z',
        '2027-11-14T22:00:00.000Z',
    ]);
});

test('a skipped hour moves forward, and a doubled hour means its first occurrence', () => {
    assert.deepEqual(startsOf(season('2028-03-12T02:30', '2028-03-12T08:00')), ['2028-03-12T09:30:00.000Z']);
    assert.deepEqual(startsOf(season('2027-11-07T01:30', '2027-11-07T08:00')), ['2027-11-07T07:30:00.000Z']);
});

test('a block that the skipped hour swallows is refused by its date, and can be skipped', () => {
    const early = ['2028-03-11T02:00', '2028-03-11T03:00'];
    assert.throws(() => season(...early, { until: '2028-03-13' }), refusedAt('endLocal', /2028-03-12/));
    assert.equal(season(...early, { until: '2028-03-13', skip: ['2028-03-12'] }).length, 2);
});

test('the day of 25 hours is still one day for a per-day service', () => {
    const perDay = { priceUnit: 'day' };
    const [{ start, end }] = season('2027-11-07T00:00', '2027-11-08T00:00', null, perDay);
    assert.equal((end - start) / 3_600_000, 25);
    assert.throws(() => season('2027-10-01T06:00', '2027-10-02T06:01', null, perDay), refusedAt('endLocal', /a day/));
});

test('a first date that is not one of the weekdays makes no block', () => {
    const blocks = season('2027-10-01T06:00', '2027-10-01T18:00', { weekdays: [1, 6], until: '2027-10-04' });
    assert.deepEqual(startsOf(blocks), ['2027-10-02T12:00:00.000Z', '2027-10-04T12:00:00.000Z']);
});

test('each limit holds at its edge', () => {
    const daily = (count, skip) =>
        season('2027-10-01T06:00', '2027-10-01T18:00', { until: addDays('2027-10-01', count - 1), skip });
    assert.equal(daily(400).length, 400);
    assert.equal(daily(401, ['2027-12-25']).length, 400);
    assert.throws(() => daily(401), refusedAt('repeat.until', /400/));
    assert.throws(() => daily(0), refusedAt('repeat.until', /No date/));

    assert.equal(season('2027-10-01T06:00', '2027-11-30T06:00').length, 1);
    assert.throws(() => season('2027-10-01T06:00', '2027-11-30T06:01'), refusedAt('endLocal', /60 days/));
    assert.equal(season('2030-09-01T06:00', '2030-09-01T18:00').length, 1);
    assert.throws(() => season('2030-09-02T06:00', '2030-09-02T18:00'), refusedAt('startLocal', /3 years/));
    assert.equal(season('2027-09-01T05:00', '2027-09-01T06:01').length, 1);
    assert.throws(() => season('2027-09-01T05:00', '2027-09-01T06:00'), refusedAt('endLocal', /future/));
});

test('in any zone, a season has exactly the dates that its rule names, at the same local times', () => {
    const rule = fc.oneof(
        fc.record({ weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }) }),
        fc.record({ everyDays: fc.integer({ min: 1, max: 14 }) }),
    );
    const zone = fc.constantFrom('America/Denver', 'America/Anchorage', 'Africa/Windhoek', 'Pacific/Auckland');
    const days = (min, max) => fc.integer({ min, max });

    function check(repeat, timeZone, offset, length, nights) {
        const first = addDays('2027-09-10', offset);
        const request = {
            startLocal: `${first}T17:00`,
            endLocal: `${addDays(first, nights)}T05:00`,
            repeat: { ...repeat, until: addDays(first, length) },
        };
        const dates = Array.from({ length: length + 1 }, (_, day) => addDays(first, day)).filter((date, day) =>
            repeat.weekdays ? repeat.weekdays.includes(inZone(date, 'UTC').isoWeekday()) : day % repeat.everyDays === 0,
        );
        const local = (instant) => toLocalTime(instant, timeZone);
        assert.deepEqual(
            timeSeason(request, { ...TERMS, timeZone }).map(({ start, end }) => [local(start), local(end)]),
            dates.map((date) => [`${date}T17:00`, `${addDays(date, nights)}T05:00`]),
        );
        const previewed = [...occurrences(request)].map(({ date }) => date);
        assert.deepEqual(previewed, dates);
    }
    fc.assert(fc.property(rule, zone, days(0, 365), days(7, 90), days(1, 6), check), { seed: 4, numRuns: 60 });
});
