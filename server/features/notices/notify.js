/** Stores a notice in the transaction of the event that causes it. */
export async function notify(ctx, tx, { userId, kind, data }) {
    await tx.rows('SELECT add_notice($1, $2, $3, $4)', [userId, kind, data, ctx.clock.now()]);
    tx.afterCommit(() => ctx.live.changed('notices', { userId }));
}
