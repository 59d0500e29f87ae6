export function routes() {}

export async function recheckPlanCharges() {}

export async function renewDuePlans() {}
