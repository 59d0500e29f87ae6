export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The instant that lies `elapsed` milliseconds after a Date or an ISO string. */
export const after = (instant, elapsed) => new Date(new Date(instant).getTime() + elapsed);
