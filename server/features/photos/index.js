export { assertOwnPhotos, deletePhotosOf, removeUnusedPhotos, setProfilePhotos, shareWith } from './access.js';

export function routes() {}
