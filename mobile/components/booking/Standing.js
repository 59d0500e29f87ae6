import { useTranslation } from 'react-i18next';

import { formatAgo } from '../../utils/format';
import { NoticeBox } from '..';
import { RefundNote } from './RefundNote';

/** Why an unpaid booking ended, and what that means for the hunter's money. */
export function endingOf({ failure, paymentState }, t) {
    return {
        title: t(`hold.ended.${failure ?? 'expired'}`),
        message: t(paymentState ? 'hold.endedWhilePaying' : 'hold.endedUncharged'),
    };
}

/** Tells the hunter in a sentence where their booking stands. */
export function Standing({ booking, status, now }) {
    const { t } = useTranslation('hunter');
    if (status === 'confirmed' && now <= new Date(booking.end)) {
        const message =
            now < new Date(booking.start)
                ? t('detail.starts', { when: formatAgo(booking.start, now) })
                : t('detail.underWay');
        return <NoticeBox tone="good" title={t('detail.booked')} message={message} />;
    }
    if (status === 'failed' && !booking.refundState) return <NoticeBox tone="neutral" {...endingOf(booking, t)} />;
    return <RefundNote booking={booking} />;
}
