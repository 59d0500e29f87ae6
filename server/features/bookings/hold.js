import { randomInt } from 'node:crypto';

import { planHold } from '@packstring/rules/holds';
import { conflict, notFound, signedOut, slotUnavailable } from '@packstring/rules/refusal';

import { refusalOfPlaces } from '../calendar/index.js';
import { announceBooking, readBooking } from './queries.js';

const MAX_TRIES = 8;

// No letters or digits that are mistaken for each other when read out over a bad line.
const REFERENCE_SYMBOLS = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const referenceHalf = () => Array.from({ length: 4 }, () => REFERENCE_SYMBOLS[randomInt(30)]).join('');

const readTerms = (db, hunterId, { serviceId, slotIds }, now) =>
    db.row(
        `SELECT hold_terms($1, $2, $3, $4) AS terms_text,
            (SELECT min(capacity - booked - sold_elsewhere) FROM slots WHERE id = ANY ($3)) AS room,
            (SELECT has_dead_holds(provider_id, $4) FROM services WHERE id = $2) AS has_dead_holds`,
        [hunterId, serviceId, slotIds, now],
    );

function bookingRow(hunterId, order, { provider, service }, hold, now) {
    return {
        reference: `${referenceHalf()}-${referenceHalf()}`,
        hunter_id: hunterId,
        provider_id: provider.id,
        plan: provider.plan,
        service_id: service.id,
        service_title: service.title,
        price_unit: service.priceUnit,
        slot_ids: hold.lines.map((line) => line.slotId),
        quantity: order.quantity,
        places_taken: hold.places,
        lines: hold.lines,
        subtotal_cents: hold.subtotalCents,
        starts_at: hold.start,
        ends_at: hold.end,
        refund_deadline: hold.refundDeadline,
        hold_expires_at: hold.holdExpiresAt,
        notes: order.notes || null,
        created_at: now,
    };
}

/**
 * Two statements: one reads the terms for the rules to decide on, and one locks, checks that those terms still stand
 * and takes the places. No lock is held while this process thinks or waits.
 */
export async function holdSlots(ctx, hunter, order) {
    const { db, clock } = ctx;
    for (let tries = 0; tries < MAX_TRIES; tries++) {
        const now = clock.now();
        const { termsText, room, hasDeadHolds } = await readTerms(db, hunter.id, order, now);
        if (!termsText) throw notFound('Service');
        const terms = JSON.parse(termsText);
        const hold = planHold(hunter.id, order, terms, now);
        if (hold.existingId) return readBooking(db, hold.existingId);

        // Spares the losers of a rush from queueing for the lock.
        if (room < hold.places && !hasDeadHolds && hold.replacedIds.length === 0) throw slotUnavailable();

        const booking = await db
            .row('SELECT * FROM place_hold(jsonb_populate_record(NULL::bookings, $1), $2, $3)', [
                bookingRow(hunter.id, order, terms, hold, now),
                hold.replacedIds,
                termsText,
            ])
            .catch((error) => refusalOfPlaces(error.code === 'PS401' ? signedOut() : error));
        if (booking) {
            announceBooking(ctx, booking);
            return booking;
        }
    }
    throw conflict('calendar_busy', 'The calendar is changing just now. Try again.');
}
