import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { API_URL } from '../../api/address';
import { useFeed, useSwitchFeed } from '../../api/schedules';
import { confirm, toast } from '../../stores/overlays';
import { Button, Card, Input, QueryState, Text } from '..';

/** The private address at which a calendar app follows the provider's bookings. */
export function FeedCard() {
    const { t } = useTranslation('moves');
    const feed = useFeed();
    const switching = useSwitchFeed();
    const busy = { needsSignal: true, loading: switching.isPending };

    const subscribe = (path) =>
        Linking.openURL((API_URL + path).replace(/^https?/, 'webcal')).catch(() => toast(t('feed.noApp')));

    async function revoke() {
        const question = {
            title: t('feed.revokeTitle'),
            message: t('feed.revokeHint'),
            confirmLabel: t('feed.revoke'),
        };
        if (await confirm({ ...question, danger: true })) switching.mutate(false);
    }

    return (
        <Card>
            <Text variant="strong" heading>
                {t('feed.title')}
            </Text>
            <Text variant="small" color="muted">
                {t('feed.hint')}
            </Text>
            <QueryState query={feed} skeleton={null}>
                {({ path }) =>
                    path ? (
                        <>
                            <Input
                                label={t('feed.address')}
                                value={API_URL + path}
                                selectTextOnFocus
                                showSoftInputOnFocus={false}
                            />
                            <Button label={t('feed.subscribe')} variant="secondary" onPress={() => subscribe(path)} />
                            <Button label={t('feed.revoke')} variant="dangerQuiet" {...busy} onPress={revoke} />
                        </>
                    ) : (
                        <Button
                            label={t('feed.start')}
                            variant="secondary"
                            {...busy}
                            onPress={() => switching.mutate(true)}
                        />
                    )
                }
            </QueryState>
        </Card>
    );
}
