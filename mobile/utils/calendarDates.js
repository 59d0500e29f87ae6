// Dates here are `YYYY-MM-DD` and months `YYYY-MM`, with no zone.
import { addDays, LOCAL_DATE } from '@packstring/rules/localTime';
import moment from 'moment';

export const addMonths = (month, count) => moment.utc(month).add(count, 'months').format('YYYY-MM');

export const formatMonth = (month) => moment.utc(month).format('MMMM YYYY');

export const daysBetween = (from, to) => moment.utc(to, LOCAL_DATE).diff(moment.utc(from, LOCAL_DATE), 'days');

export const monthRange = (month) => ({ from: `${month}-01`, to: moment.utc(month).endOf('month').format(LOCAL_DATE) });

export function weekRange(date) {
    const from = moment.utc(date).startOf('week').format(LOCAL_DATE);
    return { from, to: addDays(from, 6) };
}

export function datesIn({ from, to }) {
    const dates = [];
    for (let date = from; date <= to; date = addDays(date, 1)) dates.push(date);
    return dates;
}

/** The days that a slot touches. One that ends at midnight does not touch the day that then begins. */
export const rangeOfSlot = ({ startLocal, endLocal }) => ({
    from: startLocal.slice(0, 10),
    to: endLocal.endsWith('T00:00') ? addDays(endLocal.slice(0, 10), -1) : endLocal.slice(0, 10),
});

/** A day's `span` in MonthCalendar. */
export function placeInRange(date, { from, to }) {
    if (from === to) return undefined;
    if (date === from) return 'start';
    return date === to ? 'end' : 'middle';
}
