export { expireDeadHolds, lockCalendar, refusalOfPlaces, releaseDeadHolds } from './locking.js';

export function routes() {}
