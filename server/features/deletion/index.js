export function routes() {}

export async function finishDeletions() {}
