import { LIMITS } from '@packstring/rules/limits';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { sendDraft } from '../../api/chat';
import { colors, space } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useOnline } from '../../hooks/useOnline';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { useServerNow } from '../../hooks/useServerNow';
import { useSocketConnected } from '../../hooks/useSocket';
import { changeDraft, isBlank, useDraft, useOutbox } from '../../stores/outbox';
import { formatTime } from '../../utils/format';
import { Icon, IconButton, NoticeBox, Row, Stack, Touchable } from '..';
import { Attachment } from './Attachment';
import { styles } from './styles/Composer.styles';
import { useBlocking } from './useBlocking';
import { nameOf } from './wording';

/** Why the draft cannot be sent now, as a NoticeBox's props, or null. */
function useObstacle({ body }) {
    const { t } = useTranslation('messages');
    const online = useOnline();
    const connected = useSocketConnected();
    const now = useServerNow();
    const resumesAt = useOutbox((outbox) => outbox.resumesAt);
    const excess = body.trim().length - LIMITS.messageLength;

    if (!online) return { icon: 'cloud-offline', message: t('composer.offline') };
    if (!connected) return { icon: 'sync', message: t('composer.reconnecting') };
    if (resumesAt && now < new Date(resumesAt)) {
        // Rounded up to the minute, so that the time shown is never too early.
        const time = formatTime(moment(resumesAt).add(59, 'seconds'));
        return { icon: 'time', message: t('composer.limited', { limit: LIMITS.messagesPerHour, time }) };
    }
    if (excess > 0)
        return { tone: 'danger', message: t('composer.tooLong', { count: excess, limit: LIMITS.messageLength }) };
    return null;
}

function DraftBox({ conversationId }) {
    const { t } = useTranslation('messages');
    const online = useOnline();
    const draft = useDraft(conversationId);
    const obstacle = useObstacle(draft);
    const photos = usePhotoUploads((photoUrl) => changeDraft(conversationId, { photoUrl }));
    const [upload] = photos.uploads;
    const hasPhoto = Boolean(upload || draft.photoUrl);
    const canSend = !obstacle && !upload && !isBlank(draft);

    return (
        <>
            {obstacle && (
                <Stack role="status" aria-live="polite">
                    <NoticeBox tone="waiting" {...obstacle} />
                </Stack>
            )}
            {hasPhoto && (
                <Attachment
                    url={draft.photoUrl}
                    upload={upload}
                    onRetry={() => photos.retry(upload.key)}
                    onRemove={() =>
                        upload ? photos.dismiss(upload.key) : changeDraft(conversationId, { photoUrl: null })
                    }
                />
            )}
            <Row align="flex-end">
                <IconButton
                    icon="image-outline"
                    tone="info"
                    label={t('composer.attach')}
                    disabled={!online || hasPhoto}
                    onPress={() => photos.pick()}
                />
                <TextInput
                    multiline
                    aria-label={t('composer.label')}
                    placeholder={t('composer.label')}
                    placeholderTextColor={colors.muted}
                    value={draft.body}
                    onChangeText={(body) => changeDraft(conversationId, { body })}
                    style={styles.input}
                />
                <Touchable
                    aria-label={t('composer.send')}
                    disabled={!canSend}
                    onPress={() => sendDraft(conversationId)}
                    style={[styles.send, !canSend && styles.sendOff]}
                >
                    <Icon name="arrow-up" size={22} color={canSend ? 'white' : 'muted'} />
                </Touchable>
            </Row>
        </>
    );
}

export function Composer({ conversation }) {
    const { t } = useTranslation('messages');
    const bottom = useBottomInset();
    const { isBlocked, unblock } = useBlocking(conversation);
    const { id, closedBy } = conversation;
    return (
        <Stack gap="sm" style={[styles.bar, { paddingBottom: space.sm + bottom }]}>
            {closedBy ? (
                <NoticeBox
                    tone="neutral"
                    icon="ban"
                    message={t(`thread.closed.${closedBy}`, { name: nameOf(conversation) })}
                    action={isBlocked && { label: t('thread.unblock'), onPress: unblock }}
                />
            ) : (
                <DraftBox conversationId={id} />
            )}
        </Stack>
    );
}
