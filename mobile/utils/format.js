import { inZone } from '@packstring/rules/localTime';
import { formatCents } from '@packstring/rules/money';
import { t } from 'i18next';
import moment from 'moment';

import { serverNow } from '../stores/clock';

/** With no zone, the device's own. */
const at = (instant, timeZone) => (timeZone ? inZone(instant, timeZone) : moment(instant));

const dayOf = (time) => time.format(time.year() === serverNow().getFullYear() ? 'ddd, MMM D' : 'ddd, MMM D, YYYY');

const timeOf = (time) => time.format('h:mm A');

/** `MDT`, or `UTC+02` where the zone has no letters. */
export const zoneLabel = (instant, timeZone) =>
    inZone(instant, timeZone)
        .zoneAbbr()
        .replace(/^(?=[+-])/, 'UTC');

const withZone = (text, instant, timeZone) => (timeZone ? `${text} ${zoneLabel(instant, timeZone)}` : text);

/** `Oct 9, 2027` */
export const formatDate = (instant, timeZone) => at(instant, timeZone).format('MMM D, YYYY');

/** `Sat, Oct 9`, with the year unless it is this one. Also takes a `YYYY-MM-DD` date, with no zone. */
export const formatDay = (instant, timeZone) => dayOf(at(instant, timeZone));

/** `6:00 AM` */
export const formatTime = (instant, timeZone) => timeOf(at(instant, timeZone));

/** `Sat, Oct 9, 6:00 AM MDT` */
export const formatDateTime = (instant, timeZone) =>
    withZone(`${formatDay(instant, timeZone)}, ${formatTime(instant, timeZone)}`, instant, timeZone);

/** `Sat, Oct 9, 6:00 AM – 6:00 PM MDT`, naming the last day too when it is another. */
export function formatSpan({ start, end }, timeZone) {
    const [from, to] = [at(start, timeZone), at(end, timeZone)];
    const clocksChange = from.utcOffset() !== to.utcOffset();
    const opening = clocksChange ? formatDateTime(start, timeZone) : `${dayOf(from)}, ${timeOf(from)}`;
    const closing = from.isSame(to, 'day') ? timeOf(to) : `${dayOf(to)}, ${timeOf(to)}`;
    return withZone(`${opening} – ${closing}`, end, timeZone);
}

/** `3 hours ago` or `in 2 days`, by the server's clock. */
export const formatAgo = (instant, now = serverNow()) => moment(instant).from(now);

/** `$450 / day` */
export const formatRate = (cents, priceUnit) => t(`rates.${priceUnit}`, { price: formatCents(cents, { short: true }) });

/** `8 hours`, `5 days` or `4 days 12 hours`. */
export function formatDuration(totalHours) {
    const days = Math.floor(totalHours / 24);
    const hours = Number((totalHours % 24).toFixed(2));
    return [days && t('units.days', { count: days }), hours && t('units.hours', { count: hours })]
        .filter(Boolean)
        .join(' ');
}

export const formatCategories = (categories) => categories.map((category) => t(`categories.${category}`)).join(' · ');
