import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen } from '..';
import { useOwnProfile } from '../../api/providers';

/** Calls `children` with the professional's profile. Until there is one, it shows a screen of this `title` itself. */
export function WithProfile({ title, children }) {
    const { t } = useTranslation('providers', { keyPrefix: 'business.start' });
    const navigation = useNavigation();
    const query = useOwnProfile();
    if (query.data) return children(query.data);
    const action = { label: t('action'), onPress: () => navigation.navigate('ProOnboarding') };
    return (
        <Screen title={title}>
            <QueryState query={query}>
                {() => <EmptyState icon="storefront-outline" title={t('title')} hint={t('hint')} action={action} />}
            </QueryState>
        </Screen>
    );
}
