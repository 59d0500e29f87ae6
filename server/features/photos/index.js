export { assertOwnPhotos, deletePhotosOf, removeUnusedPhotos, setProfilePhotos, shareWith } from './access.js';
export { routes } from './routes.js';
export { savePhoto } from './save.js';
