import { notFound } from '@packstring/rules/refusal';

/** The caller's own `providers` row. */
export async function ownProvider(db, user) {
    const provider = await db.row('SELECT * FROM providers WHERE user_id = $1', [user.id]);
    if (!provider) throw notFound('Business profile');
    return provider;
}
