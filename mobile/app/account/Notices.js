import { useTranslation } from 'react-i18next';

import { useMarkNoticesRead, useNotices } from '../../api/notices';
import { Badge, Button, Card, EmptyState, IconTile, PagedList, Row, Screen, Stack, Text } from '../../components';
import { toastError } from '../../stores/overlays';
import { formatAgo } from '../../utils/format';

const TILES = {
    new_message: { name: 'chatbubble-outline', tone: 'info' },
    booking_confirmed: { name: 'checkmark-circle-outline', tone: 'good' },
    booking_canceled: { name: 'close-circle-outline', tone: 'danger' },
    booking_refunded: { name: 'arrow-undo-outline', tone: 'refunded' },
    payment_returned: { name: 'arrow-undo-outline', tone: 'refunded' },
    renewal_failed: { name: 'card-outline', tone: 'danger' },
    move_proposed: { name: 'calendar-outline', tone: 'waiting' },
    booking_moved: { name: 'calendar-outline', tone: 'info' },
};

function NoticeCard({ notice, onPress }) {
    const { t } = useTranslation('notices');
    return (
        <Card edge={notice.readAt ? undefined : 'primary'} onPress={onPress}>
            <Row align="flex-start">
                <IconTile {...TILES[notice.kind]} />
                <Stack gap="xs" fill>
                    <Row spread wrap>
                        <Text variant="cardTitle">{notice.title}</Text>
                        {!notice.readAt && <Badge label={t('unread')} tone="info" />}
                    </Row>
                    <Text variant="small" color="secondary">
                        {notice.body}
                    </Text>
                    <Text variant="caption" color="muted">
                        {formatAgo(notice.createdAt)}
                    </Text>
                </Stack>
            </Row>
        </Card>
    );
}

export default function Notices({ navigation }) {
    const { t } = useTranslation('notices');
    const query = useNotices();
    const markRead = useMarkNoticesRead();
    const newestUnread = query.data?.items.find(({ readAt }) => !readAt);

    function open({ id, readAt, screen, params }) {
        if (!readAt) markRead.mutate({ id });
        navigation.navigate(screen, params);
    }

    const markAll = newestUnread && (
        <Button
            variant="secondary"
            small
            needsSignal
            label={t('markAllRead')}
            loading={markRead.isPending}
            onPress={() => markRead.mutate({ id: newestUnread.id, andEarlier: true }, { onError: toastError })}
        />
    );

    return (
        <Screen title={t('title')} scroll={false}>
            <PagedList
                query={query}
                header={markAll}
                renderItem={({ item }) => <NoticeCard notice={item} onPress={() => open(item)} />}
                empty={<EmptyState icon="notifications-outline" title={t('empty.title')} hint={t('empty.hint')} />}
            />
        </Screen>
    );
}
