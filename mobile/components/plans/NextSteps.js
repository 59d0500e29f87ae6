import { useTranslation } from 'react-i18next';

import { NoticeBox } from '..';
import { useOwnProfile } from '../../api/providers';
import { openScreen } from '../../app/navigation/navigationRef';
import { PayoutSetup } from '../business/PayoutSetup';

/** What stands between a Bronze or Silver plan and taking bookings, as after leaving Gold. */
export function NextSteps({ status }) {
    const { t } = useTranslation('plans', { keyPrefix: 'nextSteps' });
    const { data: profile } = useOwnProfile();
    if (status.subscriptionStatus === 'canceled' || status.plan === 'gold') return null;
    return (
        <>
            {profile?.payoutReady === false && <PayoutSetup />}
            {status.slotsToReview > 0 && (
                <NoticeBox
                    tone="selling"
                    icon="lock-closed"
                    title={t('closedTitle', { count: status.slotsToReview })}
                    message={t('closed')}
                    action={{ label: t('review'), onPress: () => openScreen('ProCalendar') }}
                />
            )}
        </>
    );
}
