export { finishDeletions } from './finish.js';
export { routes } from './routes.js';
