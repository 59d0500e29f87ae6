import { signedOut } from '@packstring/rules/refusal';

import { urlOf } from './access.js';

/** `list` and `full` are finished JPEGs. */
export async function storePhoto({ db, clock }, user, { list, full }) {
    // The lock keeps a photo from arriving just after its owner's account was deleted.
    const photo = await db.row(
        `INSERT INTO photos (owner_id, list_size, full_size, idle_since)
         SELECT id, $2, $3, $4 FROM users WHERE id = $1 AND deleted_at IS NULL FOR SHARE RETURNING id`,
        [user.id, list, full, clock.now()],
    );
    if (!photo) throw signedOut();
    return { url: urlOf(photo.id) };
}
