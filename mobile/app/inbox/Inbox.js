import { MINUTE } from '@packstring/rules/durations';
import { useTranslation } from 'react-i18next';

import { useInbox } from '../../api/conversations';
import { EmptyState, PagedList, Screen } from '../../components';
import { ConversationRow } from '../../components/inbox';
import { useServerNow } from '../../hooks/useServerNow';
import { useIsPro } from '../../stores/session';

export default function Inbox({ navigation }) {
    const { t } = useTranslation('messages');
    const inbox = useInbox();
    const isPro = useIsPro();
    const now = useServerNow(MINUTE);
    return (
        <Screen title={t('inbox.title')} scroll={false}>
            <PagedList
                query={inbox}
                renderItem={({ item }) => (
                    <ConversationRow
                        conversation={item}
                        now={now}
                        onPress={() => navigation.navigate('Thread', { conversationId: item.id })}
                    />
                )}
                empty={
                    <EmptyState
                        icon="chatbubbles-outline"
                        title={t('inbox.emptyTitle')}
                        hint={t(isPro ? 'inbox.emptyHintPro' : 'inbox.emptyHint')}
                        action={!isPro && { label: t('inbox.explore'), onPress: () => navigation.navigate('Explore') }}
                    />
                }
            />
        </Screen>
    );
}
