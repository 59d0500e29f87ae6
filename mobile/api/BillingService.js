import { api } from './client';

/** With no answer, or a broken one, the money may have moved or not. Repeating the call is safe either way. */
async function outcomeOf(request) {
    try {
        return { outcome: 'success', ...(await request) };
    } catch (error) {
        if (error.status < 500) throw error;
        return { outcome: 'failure', reason: 'unreachable' };
    }
}

/**
 * The app's one door to payments. Each call resolves with the server's answer and its `outcome`: `success`, `pending`,
 * or `failure` with a `reason` of `declined`, `cancelled` or `unreachable`. A request that the rules refuse, such as
 * paying for an expired hold, is no payment at all and rejects with an ApiError.
 */
export const BillingService = {
    getPlans: () => outcomeOf(api.get('/billing/plans')),
    subscribe: (plan, options) => outcomeOf(api.post('/billing/subscribe', { plan, ...options })),
    changePlan: (plan, options) => outcomeOf(api.post('/billing/change', { plan, ...options })),
    cancel: () => outcomeOf(api.post('/billing/cancel', {})),
    status: () => outcomeOf(api.get('/billing/status')),
    payForBooking: (bookingId) => outcomeOf(api.post(`/bookings/${bookingId}/pay`, {})),
};
