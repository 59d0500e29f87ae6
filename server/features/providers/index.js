export { forgetVisitors } from './insights.js';
export { listedProvider, lockOwnProvider, ownProvider } from './lookup.js';
export { setUpPayout } from './payout.js';
export { saveProfile } from './profile.js';
export { routes } from './routes.js';
export { createService } from './services.js';
export { changeShowcase } from './showcase.js';
