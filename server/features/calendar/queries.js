import { addDays, toInstant, toLocalTime } from '@packstring/rules/localTime';

const SLOTS = `
    SELECT slots.id, slots.provider_id, service_id, starts_at, ends_at, capacity, booked, sold_elsewhere, rate_cents,
        closed, closed_by_gold, slot_obstacle(slots, services, $2) AS obstacle,
        title, price_unit, price_cents, resource, active
    FROM slots JOIN services ON services.id = slots.service_id
    WHERE slots.provider_id = $1 AND services.provider_id = $1
        AND (archived_at IS NULL OR booked + sold_elsewhere > 0)`;
const IN_ORDER = 'ORDER BY starts_at, ends_at, services.seq';

/** The instants around inclusive local dates. A missing date leaves that side open. */
export const boundsOf = ({ from, to }, timeZone) => [
    from ? toInstant(from, timeZone) : '-infinity',
    to ? toInstant(addDays(to, 1), timeZone) : 'infinity',
];

export const rowsInRange = (db, provider, now, filter) =>
    db.rows(
        `${SLOTS} AND ends_at > $3 AND starts_at < $4 AND ends_at < $4::timestamptz + interval '62 days'
            AND ($5::uuid IS NULL OR service_id = $5) ${IN_ORDER}`,
        [provider.id, now, ...boundsOf(filter, provider.timeZone), filter.serviceId],
    );

export const rowsById = (db, provider, now, slotIds) =>
    db.rows(`${SLOTS} AND slots.id = ANY ($3) ${IN_ORDER}`, [provider.id, now, slotIds]);

export const rowsClosedByGold = (db, provider, now) =>
    db.rows(`${SLOTS} AND ends_at > $2 AND closed_by_gold ${IN_ORDER}`, [provider.id, now]);

export const hunterView = (row, { timeZone }) => ({
    id: row.id,
    providerId: row.providerId,
    serviceId: row.serviceId,
    start: row.startsAt,
    end: row.endsAt,
    startLocal: toLocalTime(row.startsAt, timeZone),
    endLocal: toLocalTime(row.endsAt, timeZone),
    capacity: row.capacity,
    booked: row.booked,
    rateCents: row.rateCents,
    remaining: row.capacity - row.booked - row.soldElsewhere,
    available: row.obstacle === null,
    obstacle: row.obstacle,
});

export const ownerView = (row, provider) =>
    Object.assign(hunterView(row, provider), {
        soldElsewhere: row.soldElsewhere,
        closed: row.closed,
        closedByGold: row.closedByGold,
        locked: row.booked > 0,
        serviceTitle: row.title,
        priceUnit: row.priceUnit,
        priceCents: row.priceCents,
        resource: row.resource,
    });

export const ownerViews = (rows, provider) => rows.map((row) => ownerView(row, provider));

/** Slots come whole, in the shape of every other list. */
export const wholeList = (items, provider) => ({ items, nextCursor: null, timeZone: provider.timeZone });
