import '../locales';

import { setServerTime } from '../stores/clock';
import { formatDuration, formatRate, formatSpan } from './format';

beforeAll(() => setServerTime(Date.parse('2027-09-01T12:00Z')));

test.each([
    ['2027-10-09T12:00Z', '2027-10-10T00:00Z', 'America/Denver', 'Sat, Oct 9, 6:00 AM – 6:00 PM MDT'],
    ['2027-11-06T12:00Z', '2027-11-08T01:00Z', 'America/Denver', 'Sat, Nov 6, 6:00 AM MDT – Sun, Nov 7, 6:00 PM MST'],
    [
        '2027-12-31T14:00Z',
        '2028-01-02T06:00Z',
        'Asia/Almaty',
        'Fri, Dec 31, 7:00 PM – Sun, Jan 2, 2028, 11:00 AM UTC+05',
    ],
])('a slot from %s to %s reads in %s', (start, end, timeZone, expected) => {
    expect(formatSpan({ start, end }, timeZone)).toBe(expected);
});

test('rates and durations carry their units', () => {
    expect([formatRate(6500_00, 'person'), formatRate(12_50, 'flat')]).toEqual(['$6,500 / person', '$12.50 flat']);
    expect([1, 1.5, 24, 108].map(formatDuration)).toEqual(['1 hour', '1.5 hours', '1 day', '4 days 12 hours']);
});
