import { MINUTE } from '@packstring/rules/durations';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useReadReceipt } from '../../hooks/useReadReceipt';
import { useServerNow } from '../../hooks/useServerNow';
import { useUnsent } from '../../stores/outbox';
import { Button, EmptyState, Photo, Text, useReportAge } from '..';
import { RefreshFailure } from '../QueryState';
import { Sheet } from '../sheet';
import { Bubble } from './Bubble';
import { styles } from './styles/MessageList.styles';
import { timelineOf } from './timeline';
import { nameOf, nameOfDay } from './wording';

const FOLLOW_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

const keyOf = (row) => row.key;

export function MessageList({ conversation, query }) {
    const { t } = useTranslation('messages');
    const list = useRef(null);
    const now = useServerNow(MINUTE);
    const [openPhoto, setOpenPhoto] = useState(null);
    const unsent = useUnsent(conversation.id);
    const rows = timelineOf(query.data.items, unsent, conversation.other.id);
    const name = nameOf(conversation);
    useReportAge(query);
    useReadReceipt(conversation, query.data.items);

    const justSent = unsent.at(-1)?.clientId;
    useEffect(() => {
        if (justSent) list.current?.scrollToEnd({ animated: false });
    }, [justSent]);

    function loadEarlier() {
        if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
    }

    if (rows.length === 0) {
        return (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
                {!conversation.closedBy && (
                    <EmptyState
                        icon="chatbubble-ellipses-outline"
                        title={t('thread.emptyTitle')}
                        hint={t(`thread.emptyHints.${conversation.side}`, { name })}
                    />
                )}
            </ScrollView>
        );
    }
    return (
        <View style={styles.room}>
            <RefreshFailure query={query} />
            <FlashList
                ref={list}
                role="log"
                aria-label={t('thread.title')}
                tabIndex={0}
                data={rows}
                keyExtractor={keyOf}
                renderItem={({ item }) => (
                    <View style={styles.row}>
                        {item.opensDay && (
                            <Text variant="caption" color="muted" center style={styles.day}>
                                {nameOfDay(item.message.sentAt, now)}
                            </Text>
                        )}
                        <Bubble row={item} name={name} onOpenPhoto={setOpenPhoto} />
                    </View>
                )}
                ListHeaderComponent={
                    query.hasNextPage ? (
                        <Button
                            label={t('thread.earlier')}
                            variant="link"
                            needsSignal
                            loading={query.isFetchingNextPage}
                            onPress={loadEarlier}
                        />
                    ) : null
                }
                maintainVisibleContentPosition={FOLLOW_THE_END}
                onStartReached={loadEarlier}
                keyboardShouldPersistTaps="handled"
            />
            {openPhoto && (
                <Sheet title={t('inbox.photo')} onClose={() => setOpenPhoto(null)}>
                    <Photo {...openPhoto} contentFit="contain" style={styles.fullPhoto} />
                </Sheet>
            )}
        </View>
    );
}
