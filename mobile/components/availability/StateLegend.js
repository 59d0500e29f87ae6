import { useTranslation } from 'react-i18next';

import { CalendarLegend } from '../calendar';
import { LOCK_ICON, STATE_TONES } from './blockStates';

export function StateLegend() {
    const { t } = useTranslation('calendar');
    const states = ['open', 'part', 'full', 'closed'].map((state) => ({
        label: t(`states.${state}`),
        tone: STATE_TONES[state],
    }));
    return <CalendarLegend items={[...states, { label: t('locked'), tone: 'neutral', icon: LOCK_ICON }]} />;
}
