import { useTranslation } from 'react-i18next';

import { monthRange } from '../../utils/calendarDates';
import { zoneLabel } from '../../utils/format';
import { InfoRow } from '..';

/** Names the provider's zone, with both of its labels in a month in which the clocks change. */
export function ZoneNote({ timeZone, month }) {
    const { t } = useTranslation('hunter');
    const labels = new Set(Object.values(monthRange(month)).map((date) => zoneLabel(`${date}T12:00Z`, timeZone)));
    const place = timeZone.split('/').at(-1).replaceAll('_', ' ');
    return <InfoRow icon="globe-outline" text={t('slots.zone', { place, label: [...labels].join(' / ') })} />;
}
