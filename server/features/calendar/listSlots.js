import { toInstant, toLocalDate } from '@packstring/rules/localTime';
import { notFound } from '@packstring/rules/refusal';

import { ownProvider } from '../providers/index.js';
import { releaseDeadHolds } from './locking.js';
import { hunterView, ownerViews, rowsInRange, wholeList } from './queries.js';

export async function listOwnSlots(ctx, user, filter) {
    const provider = await ownProvider(ctx.db, user);
    await releaseDeadHolds(ctx, provider.id);
    const rows = await rowsInRange(ctx.db, provider, ctx.clock.now(), filter);
    return wholeList(ownerViews(rows, provider), provider);
}

/** A hidden provider's calendar stays open to its owner, and to hunters who may need to move a booking. */
export async function visibleCalendar(ctx, user, providerId) {
    const provider = await ctx.db.row(
        `SELECT id, time_zone, in_app_booking IS NOT false AS sells_in_app
         FROM providers LEFT JOIN plan_configs USING (plan)
         WHERE id = $1 AND (listed_until > $3 OR user_id = $2
            OR EXISTS (SELECT FROM bookings WHERE hunter_id = $2 AND provider_id = $1 AND paid_at IS NOT NULL))`,
        [providerId, user.id, ctx.clock.now()],
    );
    if (!provider) throw notFound('Provider');
    return provider;
}

export async function listProviderSlots(ctx, user, { providerId, ...filter }) {
    const provider = await visibleCalendar(ctx, user, providerId);
    if (!provider.sellsInApp) return wholeList([], provider);
    await releaseDeadHolds(ctx, providerId);
    const rows = await rowsInRange(ctx.db, provider, ctx.clock.now(), filter);
    const items = rows.filter(({ active }) => active).map((row) => hunterView(row, provider));
    return wholeList(items, provider);
}

/** The first date on which each service has room for `places`, earliest first. A service with none is left out. */
export async function listOpenings(ctx, user, { providerId, from, places }) {
    const provider = await visibleCalendar(ctx, user, providerId);
    if (!provider.sellsInApp) return wholeList([], provider);
    await releaseDeadHolds(ctx, providerId);
    const rows = await ctx.db.rows(
        `SELECT id, opens_at FROM services, first_opening(services, $2, greatest($3::timestamptz, $4), $4) opens_at
         WHERE provider_id = $1 AND active AND opens_at IS NOT NULL ORDER BY opens_at, seq`,
        [providerId, places, from && toInstant(from, provider.timeZone), ctx.clock.now()],
    );
    const items = rows.map(({ id, opensAt }) => ({ serviceId: id, date: toLocalDate(opensAt, provider.timeZone) }));
    return wholeList(items, provider);
}
