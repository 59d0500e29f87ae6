export { changeBooking, takeStep } from './change.js';
export { completeFinishedBookings } from './complete.js';
export { holdSlots } from './hold.js';
export { bookingsOnDates } from './lists.js';
export { payForBooking } from './pay.js';
export { presentBooking } from './present.js';
export { announceBooking, findBooking, lockBooking, notifyOfBooking, readBooking } from './queries.js';
export { recheckBookingCharges } from './recheck.js';
export { routes } from './routes.js';
