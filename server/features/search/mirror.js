import { createListings } from './listings.js';

const BATCH = 5000;
const BEFORE_ANY_ID = '00000000-0000-0000-0000-000000000000';

const LISTED = `
    SELECT id, public_lat AS lat, public_lng AS lng, service_radius_miles, categories, rating_avg, rating_count,
        extract(epoch FROM listed_until)::float8 * 1000 AS listed_until
    FROM providers WHERE listed_until IS NOT NULL`;

/** In batches, so that requests are answered in between and the rows never all sit in memory. */
async function readAll(db) {
    const listings = createListings();
    for (let last = BEFORE_ANY_ID; last;) {
        const rows = await db.rows(`${LISTED} AND id > $1 ORDER BY id LIMIT ${BATCH}`, [last]);
        rows.forEach(listings.add);
        last = rows[BATCH - 1]?.id;
    }
    listings.sort();
    return listings;
}

/** Keeps a copy of the listed providers. Changes are only noted, and the next search fetches them. */
export function createMirror(db) {
    let listings;
    let changedIds = new Set();
    let isAllStale = true;
    let catchingUp = null;

    function markStale(providerId) {
        if (providerId && changedIds.size < BATCH) changedIds.add(providerId);
        else isAllStale = true;
    }

    async function catchUp() {
        const [ids, readsAll] = [[...changedIds], isAllStale];
        [changedIds, isAllStale] = [new Set(), false];
        try {
            if (readsAll) {
                listings = await readAll(db);
            } else {
                const rows = await db.rows(`${LISTED} AND id = ANY ($1)`, [ids]);
                ids.forEach(listings.remove);
                rows.forEach(listings.add);
            }
        } catch (error) {
            isAllStale = true;
            throw error;
        } finally {
            catchingUp = null;
        }
    }

    /** The listings with every change that was noted before this call. */
    async function current() {
        // A read that is under way may have started before the latest change.
        if (catchingUp) await catchingUp;
        if (isAllStale || changedIds.size > 0) catchingUp ??= catchUp();
        if (catchingUp) await catchingUp;
        return listings;
    }

    return { markStale, current };
}
