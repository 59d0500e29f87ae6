import { SECOND } from '@packstring/rules/durations';
import { toLocalDate } from '@packstring/rules/localTime';
import { LRUCache } from 'lru-cache';

const REMEMBERED_CARDS = 30_000;
// Bookings made on other servers are not announced, so this is how long a card's next open date can lag.
const CARD_LIFETIME = 30 * SECOND;

const CARDS = `
    SELECT providers.id, business_name, categories, plan, base_label, public_lat, public_lng, service_radius_miles,
        rating_avg, rating_count, is_sample, time_zone, price_cents, price_unit,
        coalesce(CASE WHEN plan = 'gold' THEN showcase->>'coverUrl' END, photos[1]) AS photo,
        CASE WHEN plan = 'gold' THEN nullif(showcase->>'tagline', '') END AS tagline,
        CASE WHEN plan <> 'gold' THEN (
            SELECT min(first_opening(services, 1, $2, $2)) FROM services WHERE provider_id = providers.id AND active
        ) END AS opens_at
    FROM unnest($1::uuid[]) AS wanted (id)
    JOIN providers ON providers.id = wanted.id
    CROSS JOIN LATERAL (
        SELECT price_cents, price_unit FROM services WHERE provider_id = providers.id AND active
        ORDER BY price_cents, seq LIMIT 1
    ) cheapest`;

const toCard = (row) => ({
    id: row.id,
    businessName: row.businessName,
    tagline: row.tagline,
    photo: row.photo,
    categories: row.categories,
    plan: row.plan,
    baseLabel: row.baseLabel,
    baseLat: row.publicLat,
    baseLng: row.publicLng,
    serviceRadiusMiles: row.serviceRadiusMiles,
    ratingAvg: row.ratingAvg,
    ratingCount: row.ratingCount,
    lowestRate: { priceCents: row.priceCents, priceUnit: row.priceUnit },
    nextOpenDate: row.opensAt && toLocalDate(row.opensAt, row.timeZone),
    isSample: row.isSample,
});

/** What search shows of each provider, with the recently shown ones kept in memory. */
export function createCards({ db, clock }) {
    // An entry is made before its query runs, so forgetting a provider also discards an answer that is on its way.
    const entries = new LRUCache({ max: REMEMBERED_CARDS, ttl: CARD_LIFETIME, ttlResolution: SECOND });

    async function fill(unread, now) {
        const rows = await db.rows(CARDS, [[...unread.keys()], now]);
        for (const row of rows) unread.get(row.id).card = toCard(row);
    }

    /** The cards in the order of `ids`, with undefined for a provider that has just gone. */
    async function read(ids) {
        const now = clock.now();
        const unread = new Map();
        const found = ids.map((id) => {
            const known = entries.get(id);
            if (known?.card && Math.abs(now.getTime() - known.readAt) < CARD_LIFETIME) return known;
            const entry = { card: undefined, readAt: now.getTime() };
            entries.set(id, entry);
            unread.set(id, entry);
            return entry;
        });
        if (unread.size > 0) await fill(unread, now);
        return found.map(({ card }) => card);
    }

    return { read, forget: (providerId) => (providerId ? entries.delete(providerId) : entries.clear()) };
}
