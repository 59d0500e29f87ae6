import { FREE_CANCELLATION_HOURS, isRefundable } from '@packstring/rules/bookingStates';
import { inZone } from '@packstring/rules/localTime';
import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { useServerNow } from '../../hooks/useServerNow';
import { formatDeadline } from '../../utils/bookingText';
import { NoticeBox } from '..';

/** The cancellation policy as it applies now, with its deadline in the provider's zone and in the phone's. */
export function Policy({ refundDeadline, timeZone, brief }) {
    const { t } = useTranslation('hunter');
    const now = useServerNow();
    if (!isRefundable(refundDeadline, now)) {
        const message = !brief && t('policy.tooLate', { hours: FREE_CANCELLATION_HOURS });
        return <NoticeBox tone="waiting" icon="lock-closed" title={t('policy.nonRefundable')} message={message} />;
    }
    const isElsewhere = moment(refundDeadline).utcOffset() !== inZone(refundDeadline, timeZone).utcOffset();
    const sentences = [
        isElsewhere && t('policy.yourTime', { deadline: formatDeadline(refundDeadline) }),
        !brief && t('policy.afterwards'),
    ];
    return (
        <NoticeBox
            tone="good"
            icon="shield-checkmark"
            title={t('policy.freeUntil', { deadline: formatDeadline(refundDeadline, timeZone) })}
            message={sentences.filter(Boolean).join(' ')}
        />
    );
}
