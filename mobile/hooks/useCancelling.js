import { refundIfCanceled } from '@packstring/rules/bookingStates';
import { formatCents } from '@packstring/rules/money';
import { useTranslation } from 'react-i18next';

import { useCancelBooking } from '../api/bookings';
import { serverNow } from '../stores/clock';
import { confirm, toast, toastError } from '../stores/overlays';

/** A hunter's cancellation. It states the exact refund, and asks again if the server has another by then. */
export function useCancelling(booking) {
    const { t } = useTranslation('hunter');
    const cancelling = useCancelBooking();

    async function ask(refundCents, hasChanged) {
        const kind = refundCents > 0 ? 'refund' : 'noRefund';
        const amounts = { refund: formatCents(refundCents), paid: formatCents(booking.subtotalCents) };
        const agreed = await confirm({
            title: t(hasChanged ? 'cancel.changedTitle' : 'cancel.title'),
            message: [hasChanged && t('cancel.changed'), t(`cancel.${kind}.message`, amounts)]
                .filter(Boolean)
                .join(' '),
            confirmLabel: t(`cancel.${kind}.confirm`, amounts),
            cancelLabel: t('cancel.keep'),
            danger: true,
        });
        if (!agreed) return;
        await cancelling.mutateAsync({ bookingId: booking.id, expectedRefundCents: refundCents }).then(
            () => toast(t('cancel.done')),
            (error) => (error.code === 'refund_changed' ? ask(error.refundCents, true) : toastError(error)),
        );
    }

    return { cancel: () => ask(refundIfCanceled(booking, 'hunter', serverNow())), isPending: cancelling.isPending };
}

/** Releases an unpaid hold, and never a booking whose payment went through meanwhile. */
export function useGivingUp(hold, onGivenUp) {
    const { t } = useTranslation('hunter');
    const cancelling = useCancelBooking();

    async function giveUp() {
        const agreed = await confirm({
            title: t('giveUp.title'),
            message: t(hold.paymentState ? 'giveUp.whilePaying' : 'giveUp.message'),
            confirmLabel: t('giveUp.confirm'),
            cancelLabel: t('giveUp.keep'),
            danger: true,
        });
        if (!agreed) return;
        await cancelling.mutateAsync({ bookingId: hold.id, holdOnly: true }).then(
            () => {
                onGivenUp?.();
                toast(t('giveUp.done'), 'info');
            },
            (error) => toast(error.message, error.code === 'already_paid' ? 'good' : 'danger'),
        );
    }

    return { giveUp, isPending: cancelling.isPending };
}
