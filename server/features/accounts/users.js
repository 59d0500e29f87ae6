import { signedOut } from '@packstring/rules/refusal';

const USER = 'id, email, display_name, roles, is_sample, created_at';

export const findOrCreateUser = ({ db, clock }, email) =>
    db.row(
        `INSERT INTO users (email, created_at) VALUES ($1, $2)
         ON CONFLICT (email) DO UPDATE SET display_name = users.display_name RETURNING ${USER}`,
        [email, clock.now()],
    );

export const readUser = (db, userId) => db.row(`SELECT ${USER} FROM users WHERE id = $1`, [userId]);

/** Whoever runs a business keeps the pro role: without it their plan would renew out of their reach. */
export async function updateUser({ db, sessions }, userId, { displayName, roles }) {
    const user = await db.row(
        `UPDATE users SET display_name = coalesce($2, display_name), roles = ARRAY(
            SELECT unnest(coalesce($3, roles)) UNION SELECT 'pro' FROM providers WHERE user_id = $1 ORDER BY 1)
         WHERE id = $1 AND deleted_at IS NULL RETURNING ${USER}`,
        [userId, displayName, roles],
    );
    if (!user) throw signedOut();
    sessions.forget(userId);
    return user;
}
