import { forbidden, notFound } from '@packstring/rules/refusal';

import { ownProvider } from '../providers/index.js';
import { lockCalendar } from './locking.js';
import { ownerView, rowsById } from './queries.js';

/** Runs `work(tx, provider, now)` under the lock of the caller's calendar, and tells its watchers afterwards. */
export async function changeOwnCalendar(ctx, user, work) {
    const { id: providerId } = await ownProvider(ctx.db, user);
    return ctx.db.transaction(async (tx) => {
        await lockCalendar(ctx, tx, providerId);
        // Read under the lock, since a move to Gold may have been ahead in the queue.
        const provider = await tx.row(
            `SELECT id, time_zone, in_app_booking IS NOT false AS sells_in_app
             FROM providers LEFT JOIN plan_configs USING (plan) WHERE id = $1`,
            [providerId],
        );
        tx.afterCommit(() => ctx.live.changed('calendar', { providerId }));
        return work(tx, provider, ctx.clock.now());
    });
}

export function checkSellsInApp(provider) {
    if (!provider.sellsInApp) {
        throw forbidden('plan_has_no_calendar', 'Gold takes bookings on your website. Change plan to sell dates here.');
    }
}

export async function ownService(tx, provider, serviceId) {
    const service = await tx.row(
        'SELECT id, price_unit FROM services WHERE id = $1 AND provider_id = $2 AND archived_at IS NULL',
        [serviceId, provider.id],
    );
    if (!service) throw notFound('Service');
    return service;
}

export async function ownSlot(tx, provider, now, slotId) {
    const [row] = await rowsById(tx, provider, now, [slotId]);
    if (!row) throw notFound('Slot');
    return ownerView(row, provider);
}
