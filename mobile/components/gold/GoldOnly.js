import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '..';
import { WithProfile } from '../business/WithProfile';

/** A WithProfile that shows the way to Gold to a provider on another plan. */
export function GoldOnly({ title, children }) {
    const { t } = useTranslation('gold', { keyPrefix: 'otherPlan' });
    const navigation = useNavigation();
    const action = { label: t('action'), onPress: () => navigation.navigate('PlanAndBilling') };
    const offer = (
        <Screen title={title}>
            <EmptyState icon="ribbon-outline" title={t('title')} hint={t('hint')} action={action} />
        </Screen>
    );
    return (
        <WithProfile title={title}>{(profile) => (profile.plan === 'gold' ? children(profile) : offer)}</WithProfile>
    );
}
