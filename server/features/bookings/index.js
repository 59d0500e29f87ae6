export function routes() {}

export async function completeFinishedBookings() {}

export async function recheckBookingCharges() {}
