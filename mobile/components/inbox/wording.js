import { t } from 'i18next';
import moment from 'moment';

import { formatDay } from '../../utils/format';

export const nameOf = ({ other, closedBy }) =>
    closedBy === 'account_deleted' ? t('messages:deletedAccount') : other.name || t('messages:unnamed');

/** `Today`, `Yesterday` or `Sat, Oct 9`, in the device's zone. */
export function nameOfDay(instant, now) {
    if (moment(now).isSame(instant, 'day')) return t('messages:today');
    if (moment(now).subtract(1, 'day').isSame(instant, 'day')) return t('messages:yesterday');
    return formatDay(instant);
}
