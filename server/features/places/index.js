export { labelNear } from './lookup.js';
export { routes } from './routes.js';
export { viewGrid } from './viewGrid.js';
