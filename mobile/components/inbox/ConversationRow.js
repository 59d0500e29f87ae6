import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { Badge as Disc } from 'react-native-paper';

import { isBlank, useDraft, useUnsent } from '../../stores/outbox';
import { formatTime } from '../../utils/format';
import { Avatar, Card, Row, Stack, Text } from '..';
import { styles } from './styles/ConversationRow.styles';
import { nameOf, nameOfDay } from './wording';

/** What needs the user comes first: a message that failed, then an unread one, then a draft. */
function usePreview({ id, other, unread, lastMessage }) {
    const { t } = useTranslation('messages');
    const draft = useDraft(id);
    const failed = useUnsent(id).find(({ failure }) => failure);
    const gist = ({ body }) => body.trim().replace(/\s+/g, ' ') || t('inbox.photo');
    if (failed) return { preview: t('inbox.unsent', { text: gist(failed) }), color: 'danger' };
    if (unread > 0) return { preview: gist(lastMessage), color: 'text' };
    if (!isBlank(draft)) return { preview: t('inbox.draft', { text: gist(draft) }), color: 'primary' };
    if (!lastMessage) return { preview: t('inbox.noMessages'), color: 'muted' };
    const text = gist(lastMessage);
    return { preview: lastMessage.senderId === other.id ? text : t('inbox.own', { text }), color: 'secondary' };
}

export function ConversationRow({ conversation, now, onPress }) {
    const { t } = useTranslation('messages');
    const { other, side, unread, lastMessageAt } = conversation;
    const { preview, color } = usePreview(conversation);
    const name = nameOf(conversation);
    const when = moment(now).isSame(lastMessageAt, 'day') ? formatTime(lastMessageAt) : nameOfDay(lastMessageAt, now);
    const customer = side === 'provider' && t('inbox.customer');
    const spoken = [name, customer, unread > 0 && t('inbox.unread', { count: unread }), preview, when];

    return (
        <Card aria-label={spoken.filter(Boolean).join(', ')} onPress={onPress} style={styles.card}>
            <Avatar name={name} url={other.photoUrl} size={52} />
            <Stack gap="none" fill>
                {customer && (
                    <Text variant="caption" color="selling">
                        {customer}
                    </Text>
                )}
                <Row>
                    <Text variant="cardTitle" numberOfLines={1} style={styles.grow}>
                        {name}
                    </Text>
                    <Text variant="caption" color={unread > 0 ? 'primary' : 'muted'}>
                        {when}
                    </Text>
                </Row>
                <Row>
                    <Text
                        variant="small"
                        color={color}
                        numberOfLines={1}
                        style={[styles.grow, unread > 0 && styles.unread]}
                    >
                        {preview}
                    </Text>
                    {unread > 0 && (
                        <Disc visible size={22} style={styles.disc}>
                            {unread > 99 ? '99+' : unread}
                        </Disc>
                    )}
                </Row>
            </Stack>
        </Card>
    );
}
