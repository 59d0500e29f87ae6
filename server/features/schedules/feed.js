import { randomBytes } from 'node:crypto';

import { notFound } from '@packstring/rules/refusal';

import { ownProvider } from '../providers/index.js';
import { writeCalendar } from './icalendar.js';

const present = (feed) => ({ path: feed ? `/feeds/${feed.token}/bookings.ics` : null });

export async function ownFeed({ db }, user) {
    const provider = await ownProvider(db, user);
    return present(await db.row('SELECT token FROM calendar_feeds WHERE provider_id = $1', [provider.id]));
}

/** Keeps the address that the provider already has. */
export async function startFeed({ db }, user) {
    const provider = await ownProvider(db, user);
    return present(
        await db.row(
            `INSERT INTO calendar_feeds (provider_id, token) VALUES ($1, $2)
             ON CONFLICT (provider_id) DO UPDATE SET token = calendar_feeds.token RETURNING token`,
            [provider.id, randomBytes(24).toString('hex')],
        ),
    );
}

export async function revokeFeed({ db }, user) {
    const provider = await ownProvider(db, user);
    await db.rows('DELETE FROM calendar_feeds WHERE provider_id = $1', [provider.id]);
    return present(null);
}

export async function writeFeed({ db, clock }, token) {
    const feed = await db.row(
        `SELECT provider_id FROM calendar_feeds JOIN providers ON providers.id = provider_id
         WHERE token = $1 AND deleted_at IS NULL`,
        [token],
    );
    if (!feed) throw notFound('Calendar');
    const bookings = await db.rows(
        `SELECT * FROM booking_details
         WHERE provider_id = $1 AND ends_at > $2::timestamptz - interval '90 days' AND paid_at IS NOT NULL
         ORDER BY ends_at`,
        [feed.providerId, clock.now()],
    );
    return writeCalendar(bookings, 'provider', 'Packstring bookings');
}
