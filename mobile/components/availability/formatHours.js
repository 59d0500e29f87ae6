import { addDays, toInstant } from '@packstring/rules/localTime';
import { t } from 'i18next';

import { serverNow } from '../../stores/clock';
import { formatTime, zoneLabel } from '../../utils/format';

/** The part of a block that falls on one date: `6:00 AM – 6:00 PM`, `From 5:00 PM`, `Until 2:00 AM` or `All day`. */
export function formatHoursOn({ startLocal, endLocal }, date) {
    const start = startLocal.startsWith(date) && formatTime(startLocal, 'UTC');
    const end = endLocal <= `${addDays(date, 1)}T00:00` && formatTime(endLocal, 'UTC');
    if (start && end) return `${start} – ${end}`;
    if (start) return t('calendar:hours.from', { time: start });
    return end ? t('calendar:hours.until', { time: end }) : t('calendar:hours.allDay');
}

/** `Times in MDT (Denver)`, with the letters that hold at noon on that date. */
export const formatZone = (timeZone, date) =>
    t('calendar:zone', {
        letters: zoneLabel(date ? toInstant(`${date}T12:00`, timeZone) : serverNow(), timeZone),
        place: timeZone.split('/').at(-1).replaceAll('_', ' '),
    });
