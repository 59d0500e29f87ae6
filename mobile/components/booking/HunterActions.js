import { mayDo } from '@packstring/rules/bookingStates';
import { useTranslation } from 'react-i18next';

import { useCancelling, useGivingUp } from '../../hooks/useCancelling';
import { Button, OfflineNote, Stack } from '..';
import { ReportButton } from '../messages';

/** The last part of a hunter's booking: cancel or give up, and report. Children are further buttons, shown first. */
export function HunterActions({ booking, status, now, children }) {
    const { t } = useTranslation('hunter');
    const cancelling = useCancelling(booking);
    const givingUp = useGivingUp(booking);
    const mayEnd = mayDo('cancel', booking, 'hunter', now);
    const ending =
        status === 'held'
            ? { label: t('giveUp.action'), loading: givingUp.isPending, onPress: givingUp.giveUp }
            : { label: t('cancel.action'), loading: cancelling.isPending, onPress: cancelling.cancel };
    return (
        <Stack>
            {mayEnd && <OfflineNote message={t('offline.cancelling')} />}
            {children}
            {mayEnd && <Button variant="dangerQuiet" needsSignal {...ending} />}
            {booking.paidAt && <ReportButton bookingId={booking.id} />}
        </Stack>
    );
}
