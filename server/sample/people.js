import { findOrCreateUser, updateUser } from '../features/accounts/index.js';

export async function addSampleUser(ctx, { email, displayName, roles }) {
    const { id } = await findOrCreateUser(ctx, email);
    await ctx.db.rows('UPDATE users SET is_sample = true WHERE id = $1', [id]);
    return updateUser(ctx, id, { displayName, roles });
}
