import { t } from 'i18next';
import { useEffect, useEffectEvent, useState } from 'react';

import { useBooking, usePlaceHold } from '../api/bookings';
import { toast } from '../stores/overlays';
import { successFeedback } from '../utils/haptics';

/**
 * The way from an order to a paid booking, for a PaymentSheet. `hold(order)` opens the sheet on the new hold or on the
 * refusal, and `resume(id)` on an earlier hold. `onPaid` is called even if the sheet has been closed by then.
 */
export function useCheckout({ resuming = null, onHeld, onPaid } = {}) {
    const placing = usePlaceHold();
    const [state, setState] = useState({ isOpen: Boolean(resuming), bookingId: resuming, refusal: null });
    const query = useBooking(state.bookingId);

    const celebrate = useEffectEvent(() => {
        successFeedback();
        toast(t('hunter:payment.received'));
        onPaid?.(query.data);
    });
    const isPaid = Boolean(query.data?.paidAt);
    useEffect(() => {
        if (isPaid) celebrate();
    }, [isPaid]);

    const resume = (bookingId) => setState({ isOpen: true, bookingId, refusal: null });

    const hold = (order) =>
        placing.mutate(order, {
            onSuccess(booking) {
                onHeld?.(booking);
                resume(booking.id);
            },
            onError: (error) => setState((before) => ({ ...before, isOpen: true, refusal: { error, order } })),
        });

    return {
        isOpen: state.isOpen && !isPaid,
        refusal: state.refusal,
        query,
        isPlacing: placing.isPending,
        hold,
        resume,
        close: () => setState((before) => ({ ...before, isOpen: false })),
    };
}

/** The order that would hold this booking's slots again. */
export const orderOf = ({ serviceId, slotIds, quantity, notes, subtotalCents }) => ({
    serviceId,
    slotIds,
    quantity,
    notes,
    expectedSubtotalCents: subtotalCents,
});
