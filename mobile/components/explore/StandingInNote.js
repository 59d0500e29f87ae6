import { useTranslation } from 'react-i18next';

import { OfflineNote } from '../NoticeBox';

/** Says that the results on show belong to an earlier search. */
export function StandingInNote({ search }) {
    const { t } = useTranslation('explore');
    return <OfflineNote message={t('results.standingIn', { place: search.place?.label ?? t('results.allAreas') })} />;
}
