export function routes() {}

export async function removeUnusedPhotos() {}
