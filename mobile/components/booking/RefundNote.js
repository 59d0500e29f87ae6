import { formatCents } from '@packstring/rules/money';
import { useTranslation } from 'react-i18next';

import { NoticeBox } from '..';

/** What became of the money once a booking has ended: a refund owed or sent, or none after a late cancellation. */
export function RefundNote({ booking: { status, refundState, subtotalCents } }) {
    const { t } = useTranslation('hunter');
    if (status === 'canceled') {
        return <NoticeBox tone="neutral" title={t('refund.none')} message={t('refund.noneWhy')} />;
    }
    if (!refundState) return null;
    const isOwed = refundState === 'owed';
    const sentences = [status === 'failed' && t('refund.cameLate'), t(isOwed ? 'refund.owedWhy' : 'refund.sentWhere')];
    return (
        <NoticeBox
            tone={isOwed ? 'waiting' : 'refunded'}
            icon={isOwed ? 'time' : 'arrow-undo'}
            title={t(`refund.${refundState}`, { amount: formatCents(subtotalCents) })}
            message={sentences.filter(Boolean).join(' ')}
        />
    );
}
