export { deliverNotices } from './deliver.js';
export { notify } from './notify.js';
export { routes } from './routes.js';
