import { endPlanNow } from '../features/memberships/index.js';
import { TEST_START } from './index.js';

/**
 * Starts a plan test afresh on a shared server: earlier plans end, so that their renewals use up no forced outcome.
 * Gives a listed professional whose calls sign in again when the clock has outrun the token.
 */
export async function subscriber(server, { plan = 'bronze', at = TEST_START, profile } = {}) {
    await server.forceOutcomes();
    await server.db.transaction(async (tx) => {
        const live = await tx.rows("SELECT id FROM providers WHERE subscription_status <> 'canceled'");
        for (const { id } of live) await endPlanNow(server.ctx, tx, id);
    });
    await server.settle('declined');
    await server.setClock(at);
    const earlier = (await server.movements()).length;
    const pro = await server.professional({ plan, profile });

    return Object.assign(pro, {
        async travel(now, options) {
            await server.setClock(now, options);
            Object.assign(pro, await server.signIn(pro.user.email));
        },
        status: () => pro.get('/billing/status'),
        change: (to, options) => pro.post('/billing/change', { plan: to, ...options }),
        isListed: async () => (await pro.get('/pro/profile')).listed,
        /** Plan money that moved since this test began. A refund is negative. */
        money: async () =>
            (await server.movements())
                .slice(earlier)
                .filter(({ bookingId }) => !bookingId)
                .map(({ kind, amountCents }) => (kind === 'refund' ? -amountCents : amountCents)),
    });
}
