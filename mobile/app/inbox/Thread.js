import { useTranslation } from 'react-i18next';

import { useConversation, useMessages } from '../../api/conversations';
import { QueryPlaceholder, Screen, Stack } from '../../components';
import { Composer, MessageList, ThreadOptions } from '../../components/inbox';
import { nameOf } from '../../components/inbox/wording';
import { KeyboardAvoidingView } from '../../components/keyboard';
import { useBottomInset } from '../../hooks/useBottomInset';
import { styles } from './styles/Thread.styles';

export default function Thread({ route }) {
    const { t } = useTranslation('messages');
    const { conversationId } = route.params;
    const thread = useConversation(conversationId);
    const messages = useMessages(conversationId);
    const bottom = useBottomInset();
    const conversation = thread.data;
    const awaited = [thread, messages].find((query) => !query.data);

    return (
        <Screen
            compact
            scroll={false}
            title={conversation ? nameOf(conversation) : t('thread.title')}
            actions={conversation && <ThreadOptions conversation={conversation} />}
        >
            {awaited ? (
                <Stack style={styles.placeholder}>
                    <QueryPlaceholder query={awaited} />
                </Stack>
            ) : (
                <KeyboardAvoidingView
                    key={conversationId}
                    behavior="translate-with-padding"
                    automaticOffset
                    keyboardVerticalOffset={-bottom}
                    style={styles.thread}
                >
                    <MessageList conversation={conversation} query={messages} />
                    <Composer conversation={conversation} />
                </KeyboardAvoidingView>
            )}
        </Screen>
    );
}
