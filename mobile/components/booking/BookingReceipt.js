import { useTranslation } from 'react-i18next';

import { receiptLines } from '../../utils/bookingText';
import { formatDate } from '../../utils/format';
import { InfoRow, Receipt } from '..';

/** The itemised total of a booking or of a draft. Children are further rows under the total. */
export function BookingReceipt({ booking, children }) {
    const { t } = useTranslation('hunter');
    const { paidAt, timeZone, subtotalCents } = booking;
    return (
        <Receipt
            title={t(paidAt ? 'receipt.title' : 'receipt.price')}
            lines={receiptLines(booking)}
            totalCents={subtotalCents}
            totalLabel={t('receipt.total')}
        >
            {paidAt ? (
                <InfoRow
                    icon="checkmark-circle"
                    iconColor="success"
                    text={t('receipt.paidOn', { date: formatDate(paidAt, timeZone) })}
                />
            ) : null}
            {children}
        </Receipt>
    );
}
