export { forgetOldCodes } from './codes.js';
export { routes } from './routes.js';
export { createSessions } from './sessions.js';
export { findOrCreateUser, updateUser } from './users.js';
