export { assertOwnPhotos, deletePhotosOf, removeUnusedPhotos, setProfilePhotos, shareWith } from './access.js';
export { routes } from './routes.js';
export { storePhoto } from './store.js';
