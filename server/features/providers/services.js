import { defaultBookableUntil } from '@packstring/rules/categories';
import { conflict, invalid, notFound } from '@packstring/rules/refusal';
import { MAX_SERVICES, priceProblem } from '@packstring/rules/services';

import { lockOwnProvider, ownProvider } from './lookup.js';
import { assertCanChangeUnit } from './unitChange.js';
import { ownServiceView } from './views.js';

const DEFAULTS = { included: '', notIncluded: '', meetingInstructions: '', active: true };

const COLUMNS = `title, category, price_unit, price_cents, duration_hours, included, not_included,
    meeting_instructions, max_party_size, bookable_until, resource, active`;
const PLACEHOLDERS = '$2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13';

const valuesOf = (service) => [
    service.title,
    service.category,
    service.priceUnit,
    service.priceCents,
    service.durationHours,
    service.included,
    service.notIncluded,
    service.meetingInstructions,
    service.maxPartySize,
    service.bookableUntil,
    service.resource,
    service.active,
];

/** Holds take the provider's lock too, so a hold sees a service wholly before or wholly after a change. */
const withLockedProvider = (ctx, user, change) =>
    ctx.db.transaction(async (tx) => {
        const provider = await lockOwnProvider(tx, user);
        const service = await change(tx, provider);
        if (!service.archivedAt && !provider.categories.includes(service.category)) {
            await tx.rows('UPDATE providers SET categories = categories || $2::text WHERE id = $1', [
                provider.id,
                service.category,
            ]);
        }
        tx.afterCommit(() => {
            ctx.live.changed('profile', { providerId: provider.id });
            ctx.live.changed('calendar', { providerId: provider.id });
        });
        return ownServiceView(service);
    });

const servicesOf = (db, provider) =>
    db.rows('SELECT * FROM services WHERE provider_id = $1 AND archived_at IS NULL ORDER BY seq', [provider.id]);

export async function listServices({ db }, user) {
    const services = await servicesOf(db, await ownProvider(db, user));
    return { items: services.map(ownServiceView), nextCursor: null };
}

export const createService = (ctx, user, input) =>
    withLockedProvider(ctx, user, async (tx, provider) => {
        if ((await servicesOf(tx, provider)).length >= MAX_SERVICES) {
            throw conflict('too_many_services', `A business has at most ${MAX_SERVICES} services. Delete one first.`);
        }
        const service = { ...DEFAULTS, bookableUntil: defaultBookableUntil(input.category), ...input };
        return tx.row(`INSERT INTO services (provider_id, ${COLUMNS}) VALUES ($1, ${PLACEHOLDERS}) RETURNING *`, [
            provider.id,
            ...valuesOf(service),
        ]);
    });

export const changeService = (ctx, user, { id, ...changes }) =>
    withLockedProvider(ctx, user, async (tx, provider) => {
        const before = await tx.row(
            'SELECT * FROM services WHERE id = $1 AND provider_id = $2 AND archived_at IS NULL',
            [id, provider.id],
        );
        if (!before) throw notFound('Service');

        const next = { ...before, ...changes };
        const problem = priceProblem(next);
        if (problem) throw invalid('priceCents', problem);
        if (next.priceUnit !== before.priceUnit) await assertCanChangeUnit(tx, next, ctx.clock.now());
        return tx.row(`UPDATE services SET (${COLUMNS}) = (${PLACEHOLDERS}) WHERE id = $1 RETURNING *`, [
            id,
            ...valuesOf(next),
        ]);
    });

/** The row stays, for the bookings that name it. */
export const archiveService = (ctx, user, { id }) =>
    withLockedProvider(ctx, user, async (tx, provider) => {
        const service = await tx.row(
            `UPDATE services SET active = false, archived_at = coalesce(archived_at, $3)
             WHERE id = $1 AND provider_id = $2 RETURNING *`,
            [id, provider.id, ctx.clock.now()],
        );
        if (!service) throw notFound('Service');
        return service;
    });
