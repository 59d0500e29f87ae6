import { useTranslation } from 'react-i18next';

import { Badge } from '..';

export const STATUS_LOOKS = {
    held: { tone: 'waiting', icon: 'time' },
    paid: { tone: 'good', icon: 'checkmark-circle' },
    confirmed: { tone: 'good', icon: 'checkmark-circle' },
    completed: { tone: 'info', icon: 'flag' },
    canceled: { tone: 'danger', icon: 'close-circle' },
    refunded: { tone: 'refunded', icon: 'arrow-undo' },
    failed: { tone: 'neutral', icon: 'remove-circle' },
};

export function StatusBadge({ status, style }) {
    const { t } = useTranslation();
    return <Badge label={t(`bookingStatuses.${status}`)} {...STATUS_LOOKS[status]} style={style} />;
}
