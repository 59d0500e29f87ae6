import { statusAt } from '@packstring/rules/bookingStates';
import { toLocalTime } from '@packstring/rules/localTime';

/** A row of `booking_details` as `side` (`hunter` or `provider`) may see it. */
export function presentBooking(booking, side, now) {
    const status = statusAt(booking, now);
    const isUnresolved = booking.chargeState === 'unknown' || booking.chargeState === 'pending';
    const shown = {
        id: booking.id,
        reference: booking.reference,
        side,
        status,
        failure: status === 'failed' ? (booking.failure ?? 'expired') : null,
        hunterId: booking.hunterId,
        providerId: booking.providerId,
        businessName: booking.businessName,
        photoUrl: booking.photoUrl,
        serviceId: booking.serviceId,
        serviceTitle: booking.serviceTitle,
        category: booking.category,
        priceUnit: booking.priceUnit,
        slotIds: booking.slotIds,
        start: booking.start,
        end: booking.end,
        startLocal: toLocalTime(booking.start, booking.timeZone),
        endLocal: toLocalTime(booking.end, booking.timeZone),
        timeZone: booking.timeZone,
        quantity: booking.quantity,
        lines: booking.lines,
        subtotalCents: booking.subtotalCents,
        notes: booking.notes,
        meetingInstructions: status === 'confirmed' || status === 'completed' ? booking.meetingInstructions : null,
        holdExpiresAt: booking.holdExpiresAt,
        paymentState: isUnresolved ? booking.chargeState : null,
        paymentRef: booking.paymentRef,
        refundDeadline: booking.refundDeadline,
        refundState: booking.refundState,
        cancelReason: booking.cancelReason,
        history: booking.history,
        createdAt: booking.createdAt,
        paidAt: booking.paidAt,
        completedAt: booking.completedAt,
    };
    if (side === 'hunter') return shown;
    const { hunterName, plan, platformFeeCents, providerNetCents, openedAt } = booking;
    return { ...shown, hunterName, plan, platformFeeCents, providerNetCents, openedAt };
}
