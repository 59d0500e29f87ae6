export { carryOutAdminRequests } from './adminRequests.js';
export { fileReport } from './report.js';
export { routes } from './routes.js';
