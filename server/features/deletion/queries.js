/** The holds and bookings that a deletion cancels, each with the person's `side` of it. */
export const openBookingsOf = (db, userId, now) =>
    db.rows(
        `SELECT *, CASE hunter_id WHEN $1 THEN 'hunter' ELSE 'provider' END AS side FROM booking_details
         WHERE (hunter_id = $1 OR provider_id = (SELECT id FROM providers WHERE user_id = $1))
            AND (status = 'held' OR status = 'confirmed' AND ends_at > $2)
         ORDER BY starts_at, seq`,
        [userId, now],
    );
