import moment from 'moment-timezone';

/** A zone's name as the zone database spells it, whatever case it was typed in. */
export const zoneName = (typed) => moment.tz.zone(typed).name;
