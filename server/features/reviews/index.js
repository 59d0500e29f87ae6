export { leaveReview } from './leave.js';
export { routes } from './routes.js';
