import { after, HOUR } from './durations.js';
import { conflict, forbidden, Refusal } from './refusal.js';

export const FREE_CANCELLATION_HOURS = 72;
export const AUTO_COMPLETE_AFTER = 24 * HOUR;

/** The last instant at which a hunter's cancellation is refunded. */
export const refundDeadlineFor = (start) => after(start, -FREE_CANCELLATION_HOURS * HOUR);

export const isRefundable = (refundDeadline, now) => now <= new Date(refundDeadline);

/** A hold is dead from its expiry on, whether or not that is stored yet. */
export const statusAt = (booking, now) =>
    booking.status === 'held' && now >= new Date(booking.holdExpiresAt) ? 'failed' : booking.status;

const ALREADY_DONE = null;

// What each action leads to from each status. Paying and expiring are not here, since nobody may simply declare them.
const STEPS = {
    cancel: {
        held: (booking, side) => ({ status: 'failed', failure: side === 'hunter' ? 'given_up' : 'withdrawn' }),
        confirmed(booking, side, now) {
            if (side === 'hunter' && now > new Date(booking.end)) {
                return conflict('too_late', 'This booking is over, so it can no longer be cancelled.');
            }
            const refunds = side !== 'hunter' || isRefundable(booking.refundDeadline, now);
            return { status: refunds ? 'refunded' : 'canceled', refunds, releasesPlaces: true };
        },
        failed: () => ALREADY_DONE,
        canceled: () => ALREADY_DONE,
        refunded: () => ALREADY_DONE,
    },
    complete: {
        confirmed: (booking, side, now) =>
            now < new Date(booking.start)
                ? conflict('not_started', 'A booking can be marked completed once it has started.')
                : { status: 'completed' },
        completed: () => ALREADY_DONE,
    },
    refund: {
        canceled: () => ({ status: 'refunded', refunds: true }),
        completed: () => ({ status: 'refunded', refunds: true }),
        refunded: () => ALREADY_DONE,
    },
};

const WRONG_STATUS = {
    cancel: 'A completed booking cannot be cancelled. The provider can still refund it.',
    complete: 'Only a confirmed booking can be marked completed.',
    refund: 'Only a completed or late-cancelled booking can be refunded. To refund a confirmed one, cancel it.',
};

/**
 * What `cancel`, `complete` or `refund` does when `side` (`hunter`, `provider` or `administrator`) asks for it:
 * a step `{ status, refunds?, releasesPlaces?, failure? }`, null when it is already done, or a Refusal.
 */
export function stepFor(action, booking, side, now) {
    if (side === 'hunter' && action !== 'cancel') return forbidden('provider_only', 'Only the provider can do this.');
    const decide = STEPS[action][statusAt(booking, now)];
    return decide ? decide(booking, side, now) : conflict('wrong_status', WRONG_STATUS[action]);
}

export function mayDo(action, booking, side, now) {
    const step = stepFor(action, booking, side, now);
    return step !== ALREADY_DONE && !(step instanceof Refusal);
}

export const refundIfCanceled = (booking, side, now) =>
    stepFor('cancel', booking, side, now)?.refunds ? booking.subtotalCents : 0;

/** What a provider's cancelling of a day does to its bookings. Completed ones stay as they are. */
export function planDayCancellation(bookings, now) {
    const ending = bookings.filter((booking) => mayDo('cancel', booking, 'provider', now));
    const refundCents = ending.reduce((total, booking) => total + refundIfCanceled(booking, 'provider', now), 0);
    return { ending, refundCents };
}
