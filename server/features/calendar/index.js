export { addSlots } from './addSlots.js';
export { changeRange } from './changeRange.js';
export { closeSlots, closeSlotsBetween, closeSlotsForGold, countFutureSlots } from './closing.js';
export { editSlot } from './editSlot.js';
export { listOwnSlots } from './listSlots.js';
export { expireDeadHolds, lockCalendar, refusalOfPlaces, releaseDeadHolds } from './locking.js';
export { routes } from './routes.js';
