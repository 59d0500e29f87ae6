import { signedOut } from '@packstring/rules/refusal';

import { urlOf } from './access.js';
import { convertPhoto } from './convert.js';

/** `source` is a file's path or its bytes. */
export async function savePhoto({ db, clock }, user, source) {
    const { list, full } = await convertPhoto(source);
    // The lock keeps a photo from arriving just after its owner's account was deleted.
    const photo = await db.row(
        `INSERT INTO photos (owner_id, list_size, full_size, idle_since)
         SELECT id, $2, $3, $4 FROM users WHERE id = $1 AND deleted_at IS NULL FOR SHARE RETURNING id`,
        [user.id, list, full, clock.now()],
    );
    if (!photo) throw signedOut();
    return { url: urlOf(photo.id) };
}
