import { useTranslation } from 'react-i18next';

import { openTab } from '../../app/navigation/navigationRef';
import { EmptyState, QueryState, SkeletonCards } from '..';

/** A QueryState for `useProvider`, with a way on when the provider is no longer listed. */
export function ProviderState({ query, children }) {
    const { t } = useTranslation('hunter');
    if (query.error?.status === 404) {
        const action = { label: t('findProviders'), onPress: () => openTab('Explore') };
        return (
            <EmptyState
                icon="eye-off-outline"
                tone="neutral"
                title={t('refusals.not_found.title')}
                hint={t('profile.gone')}
                action={action}
            />
        );
    }
    return (
        <QueryState query={query} skeleton={<SkeletonCards photo count={2} />}>
            {children}
        </QueryState>
    );
}
