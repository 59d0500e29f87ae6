import { formatCents } from '@packstring/rules/money';
import { conflict, notFound, Refusal } from '@packstring/rules/refusal';

import { lockBooking, readBooking, takeStep } from '../bookings/index.js';
import { lockCalendar } from '../calendar/index.js';

async function refundBooking(ctx, tx, { target, note }) {
    await lockCalendar(ctx, tx, (await readBooking(tx, target)).providerId);
    const { paidAt, status, subtotalCents } = await lockBooking(tx, target);
    if (!paidAt) throw conflict('not_paid', 'This booking was never paid.');
    const action = status === 'confirmed' ? 'cancel' : 'refund';
    const step = await takeStep(ctx, tx, target, { action, side: 'administrator', reason: note });
    return step ? `Refunded ${formatCents(subtotalCents)}.` : 'Already refunded.';
}

async function setSuspension(ctx, tx, providerId, suspendedAt) {
    await tx.rows('UPDATE providers SET suspended_at = $2 WHERE id = $1', [providerId, suspendedAt]);
    tx.afterCommit(() => ctx.live.changed('profile', { providerId }));
    return suspendedAt ? 'Suspended.' : 'Restored.';
}

async function hideReview(ctx, tx, { target }) {
    const review = await tx.row(
        'UPDATE reviews SET hidden_at = coalesce(hidden_at, $2) WHERE id = $1 RETURNING provider_id',
        [target, ctx.clock.now()],
    );
    if (!review) throw notFound('Review');
    tx.afterCommit(() => ctx.live.changed('profile', review));
    return 'Hidden.';
}

async function closeReport(ctx, tx, { target, note }) {
    const closed = await tx.row(
        'UPDATE reports SET closed_at = $2, resolution = $3 WHERE id = $1 AND closed_at IS NULL RETURNING id',
        [target, ctx.clock.now(), note],
    );
    return closed ? 'Closed.' : 'Already closed.';
}

const ACTIONS = {
    refund_booking: refundBooking,
    suspend_provider: (ctx, tx, { target }) => setSuspension(ctx, tx, target, ctx.clock.now()),
    restore_provider: (ctx, tx, { target }) => setSuspension(ctx, tx, target, null),
    hide_review: hideReview,
    close_report: closeReport,
};

async function outcomeOf(ctx, tx, request) {
    try {
        return ['done', await ACTIONS[request.action](ctx, tx, request)];
    } catch (error) {
        if (error instanceof Refusal) return ['refused', error.message];
        throw error;
    }
}

/** Servers wait for the oldest request rather than skip it, so that a restoration never overtakes its suspension. */
export const carryOutAdminRequests = (ctx, now) =>
    ctx.db.transaction(async (tx) => {
        const request = await tx.row(
            "SELECT * FROM admin.requests WHERE state = 'waiting' ORDER BY id LIMIT 1 FOR UPDATE",
        );
        if (!request) return 0;
        const [state, result] = await outcomeOf(ctx, tx, request);
        await tx.rows('UPDATE admin.requests SET state = $2, result = $3, finished_at = $4 WHERE id = $1', [
            request.id,
            state,
            result,
            now,
        ]);
        return 1;
    });
