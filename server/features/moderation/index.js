export function routes() {}

export async function carryOutAdminRequests() {}
