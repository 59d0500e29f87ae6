import { checkRate, timeSeason } from '@packstring/rules/blocks';

import { changeOwnCalendar, checkSellsInApp, ownService } from './ownCalendar.js';
import { ownerViews, rowsById, wholeList } from './queries.js';

/** Gives every block asked for as it now stands. `added` counts those that did not exist yet. */
export const addSlots = (ctx, user, request) =>
    changeOwnCalendar(ctx, user, async (tx, provider, now) => {
        checkSellsInApp(provider);
        const { id: serviceId, priceUnit } = await ownService(tx, provider, request.serviceId);
        checkRate(priceUnit, request.rateCents);
        const blocks = timeSeason(request, { priceUnit, timeZone: provider.timeZone, now });

        const saved = await tx.rows(
            `WITH wanted AS (SELECT * FROM unnest($3::timestamptz[], $4::timestamptz[]) AS block (starts_at, ends_at)),
             added AS (
                INSERT INTO slots (provider_id, service_id, starts_at, ends_at, capacity, rate_cents)
                SELECT $1, $2, starts_at, ends_at, $5, $6 FROM wanted
                ON CONFLICT (service_id, starts_at, ends_at) DO NOTHING
                RETURNING id
             )
             SELECT id, true AS is_new FROM added
             UNION ALL
             SELECT id, false FROM slots JOIN wanted USING (starts_at, ends_at) WHERE service_id = $2`,
            [
                provider.id,
                serviceId,
                blocks.map(({ start }) => start),
                blocks.map(({ end }) => end),
                request.capacity,
                request.rateCents,
            ],
        );
        const savedIds = saved.map(({ id }) => id);
        const items = ownerViews(await rowsById(tx, provider, now, savedIds), provider);
        return { ...wholeList(items, provider), added: saved.filter(({ isNew }) => isNew).length };
    });
