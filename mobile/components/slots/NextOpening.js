import { placesPerSlot } from '@packstring/rules/pricing';
import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { useFirstOpening } from '../../api/storefront';
import { formatParty } from '../../utils/bookingText';
import { addMonths } from '../../utils/calendarDates';
import { formatDay } from '../../utils/format';
import { NoticeBox } from '..';

/** For a month with nothing to choose: the way to the next open date, or else to the first. */
export function NextOpening({ service, quantity, month, onGo }) {
    const { t } = useTranslation('hunter');
    const places = placesPerSlot(service.priceUnit, quantity);
    const later = useFirstOpening(service, { places, from: `${addMonths(month, 1)}-01` });
    const first = useFirstOpening(service, { places }, { enabled: later.data === null });
    const date = later.data === null ? first.data : later.data;
    if (date === undefined || date?.startsWith(month)) return null;

    const wording = { context: places > 1 ? 'party' : undefined, party: formatParty({ ...service, quantity }) };
    if (date === null) return <NoticeBox icon="calendar-outline" message={t('slots.noneAtAll', wording)} />;
    return (
        <NoticeBox
            icon="calendar-outline"
            message={t('slots.noneInMonth', { ...wording, month: moment.utc(month).format('MMMM') })}
            action={{ label: t('slots.goTo', { day: formatDay(date) }), onPress: () => onGo(date.slice(0, 7)) }}
        />
    );
}
