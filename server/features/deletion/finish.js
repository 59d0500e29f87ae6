import { Refusal } from '@packstring/rules/refusal';

import { takeStep } from '../bookings/index.js';
import { lockCalendar } from '../calendar/index.js';
import { openBookingsOf } from './queries.js';

async function cancel(ctx, { id, providerId, side }) {
    try {
        await ctx.db.transaction(async (tx) => {
            await lockCalendar(ctx, tx, providerId);
            await takeStep(ctx, tx, id, { action: 'cancel', side });
        });
    } catch (error) {
        // A refusal means that the booking ended or was completed since it was read.
        if (!(error instanceof Refusal)) throw error;
    }
}

/** Safe to repeat, and to run on two servers at once. Notices go last, since each cancellation adds one. */
export async function finishDeletion(ctx, userId) {
    const { deletedAt } = await ctx.db.row('SELECT deleted_at FROM users WHERE id = $1', [userId]);
    for (const booking of await openBookingsOf(ctx.db, userId, deletedAt)) await cancel(ctx, booking);
    await ctx.db.rows(
        `WITH removed AS (DELETE FROM notices WHERE user_id = $1) DELETE FROM unfinished_deletions WHERE user_id = $1`,
        [userId],
    );
}

export async function finishDeletions(ctx) {
    const unfinished = await ctx.db.rows('SELECT user_id FROM unfinished_deletions LIMIT 20');
    for (const { userId } of unfinished) await finishDeletion(ctx, userId);
    return unfinished.length;
}
