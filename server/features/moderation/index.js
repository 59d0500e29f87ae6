export { fileReport } from './report.js';
export { routes } from './routes.js';

export async function carryOutAdminRequests() {}
