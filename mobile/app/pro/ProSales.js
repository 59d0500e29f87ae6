import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components';
import { WithProfile } from '../../components/business';
import { SalesLedger } from '../../components/sales';

export default function ProSales({ navigation }) {
    const { t } = useTranslation('sales');
    const action = { label: t('goldAction'), onPress: () => navigation.navigate('GoldInsights') };
    const onGold = (
        <Screen title={t('title')}>
            <EmptyState icon="open-outline" title={t('goldTitle')} hint={t('goldHint')} action={action} />
        </Screen>
    );
    return (
        <WithProfile title={t('title')}>
            {(profile) => (profile.plan === 'gold' ? onGold : <SalesLedger profile={profile} />)}
        </WithProfile>
    );
}
