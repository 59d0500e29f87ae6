import { after, DAY } from '@packstring/rules/durations';
import { invalid } from '@packstring/rules/refusal';

const KEEP_UNUSED_MS = 7 * DAY;

export const urlOf = (photoId) => `/photos/${photoId}`;
const idOf = (url) => url.slice(urlOf('').length);

/** Refuses any photo that the user did not upload. In a transaction, it also keeps the sweep off the others. */
export async function assertOwnPhotos(tx, userId, urls, field) {
    if (urls.length === 0) return;
    const owned = await tx.rows(
        'SELECT id FROM photos WHERE id = ANY ($1) AND owner_id = $2 ORDER BY id FOR NO KEY UPDATE',
        [urls.map(idOf), userId],
    );
    if (owned.length < new Set(urls).size) throw invalid(field, 'Use a photo that you uploaded.');
}

/** Lets one more person see a photo, for good. */
export const shareWith = (tx, url, userId) =>
    tx.rows('UPDATE photos SET shared_with = shared_with || $2::uuid WHERE id = $1 AND $2 <> ALL (shared_with)', [
        idOf(url),
        userId,
    ]);

/** Of this user's photos, exactly `urls` are now open to anyone signed in. */
export const setProfilePhotos = (tx, userId, urls, now) =>
    tx.rows(
        `UPDATE photos SET on_profile = NOT on_profile, idle_since = $3
         WHERE owner_id = $1 AND on_profile <> (id = ANY ($2))`,
        [userId, urls.map(idOf), now],
    );

/** The picture's bytes, or undefined when it does not exist or the user may not see it. */
export async function readPhoto(db, user, photoId, size) {
    const photo = await db.row(
        `SELECT CASE $3::text WHEN 'list' THEN list_size ELSE full_size END AS bytes FROM photos
         WHERE id = $1 AND (on_profile OR owner_id = $2 OR $2 = ANY (shared_with))`,
        [photoId, user.id, size],
    );
    return photo?.bytes;
}

export const deletePhotosOf = (tx, userId) => tx.rows('DELETE FROM photos WHERE owner_id = $1', [userId]);

export async function removeUnusedPhotos({ db }, now) {
    const removed = await db.rows(
        `DELETE FROM photos WHERE id = ANY (ARRAY(
            SELECT id FROM photos WHERE NOT on_profile AND shared_with = '{}' AND idle_since <= $1
            LIMIT 200 FOR UPDATE SKIP LOCKED
         )) RETURNING id`,
        [after(now, -KEEP_UNUSED_MS)],
    );
    return removed.length;
}
