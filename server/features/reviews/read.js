import { notFound } from '@packstring/rules/refusal';

import { PAGE_SIZE, toPage } from '../../http/paging.js';
import { listedProvider } from '../providers/index.js';

const REVIEWS = `
    SELECT reviews.*, users.display_name, bookings.service_title FROM reviews
    JOIN users ON users.id = reviews.hunter_id JOIN bookings ON bookings.id = reviews.booking_id`;

/** "Dana Reyes" is shown as "Dana R.": a review tells strangers where someone hunts. */
function shortName(displayName) {
    const [first, ...others] = displayName.split(/\s+/);
    return others.length > 0 ? `${first} ${[...others.at(-1)][0]}.` : first;
}

const present = ({ id, rating, text, createdAt, displayName, serviceTitle }) => ({
    id,
    rating,
    text,
    createdAt,
    authorName: shortName(displayName),
    serviceTitle,
});

/** For either side of the booking. A hidden review is shown to its author alone. */
export async function readReview({ db }, user, { bookingId }) {
    const review = await db.row(
        `${REVIEWS} JOIN providers ON providers.id = reviews.provider_id
         WHERE booking_id = $1 AND (reviews.hunter_id = $2 OR (providers.user_id = $2 AND hidden_at IS NULL))`,
        [bookingId, user.id],
    );
    if (!review) throw notFound('Review');
    return { ...present(review), bookingId, hidden: review.hiddenAt !== null };
}

export async function listReviews(ctx, user, { providerId, cursor }) {
    await listedProvider(ctx, providerId, user);
    const reviews = await ctx.db.rows(
        `${REVIEWS} WHERE reviews.provider_id = $1 AND hidden_at IS NULL AND (reviews.created_at, reviews.seq) < ($2, $3)
         ORDER BY reviews.created_at DESC, reviews.seq DESC LIMIT ${PAGE_SIZE + 1}`,
        [providerId, cursor ? new Date(cursor[0]) : 'infinity', cursor?.[1] ?? 0],
    );
    return toPage(reviews, { placeOf: ({ createdAt, seq }) => [createdAt, seq], present });
}
