import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colors, space } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { Stack } from './Layout';
import { useReportAge } from './OfflineStrip';
import { QueryPlaceholder, RefreshFailure } from './QueryState';
import { styles } from './styles/PagedList.styles';

const Gap = () => <View style={styles.gap} />;

const idOf = (item) => item.id;

/**
 * The list of a `usePagedQuery`, for a Screen with `scroll={false}`. `header` scrolls with it, and `empty` shows when
 * it has no items. Other props go to FlashList.
 */
export function PagedList({ query, header, empty, skeleton, ...props }) {
    const { t } = useTranslation();
    const bottom = useBottomInset();
    const pullToRefresh = usePullToRefresh(query.refetch);
    useReportAge(query);

    function loadMore() {
        if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) query.fetchNextPage();
    }

    const failure = query.isError && query.data && <RefreshFailure query={query} />;
    const topFailure = !query.isFetchNextPageError && failure;
    return (
        <FlashList
            data={query.data?.items ?? []}
            keyExtractor={idOf}
            contentContainerStyle={{ padding: space.lg, paddingBottom: space.lg + bottom }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode={process.env.EXPO_OS === 'web' ? 'none' : 'on-drag'}
            maintainVisibleContentPosition={{ disabled: true }}
            ItemSeparatorComponent={Gap}
            ListHeaderComponent={
                header || topFailure ? (
                    <Stack style={styles.header}>
                        {header}
                        {topFailure}
                    </Stack>
                ) : null
            }
            ListEmptyComponent={query.data ? empty : <QueryPlaceholder query={query} skeleton={skeleton} />}
            ListFooterComponent={
                <View style={styles.footer}>
                    {query.isFetchingNextPage && <ActivityIndicator aria-label={t('loading')} color={colors.primary} />}
                    {query.isFetchNextPageError && failure}
                </View>
            }
            onEndReached={loadMore}
            onEndReachedThreshold={1}
            {...pullToRefresh}
            {...props}
        />
    );
}
