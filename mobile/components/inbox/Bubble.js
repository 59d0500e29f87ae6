import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { transmit } from '../../api/chat';
import { useSocketConnected } from '../../hooks/useSocket';
import { removeUnsent } from '../../stores/outbox';
import { confirm } from '../../stores/overlays';
import { formatTime } from '../../utils/format';
import { Button, Icon, Photo, Row, Stack, Text, Touchable } from '..';
import { styles } from './styles/Bubble.styles';

const STATES = {
    sending: { icon: 'time-outline', color: 'muted' },
    sent: { icon: 'checkmark', color: 'muted' },
    delivered: { icon: 'checkmark-done', color: 'muted' },
    read: { icon: 'checkmark-done', color: 'primary' },
    failed: { icon: 'alert-circle', color: 'danger' },
};

function DeliveryLine({ message, state }) {
    const { t } = useTranslation('messages');
    const { icon, color } = STATES[state] ?? {};
    return (
        <Row gap="xs" style={styles.line}>
            <Text variant="caption" color="muted">
                {formatTime(message.sentAt)}
            </Text>
            {state && (
                <>
                    <Icon name={icon} size={14} color={color} />
                    <Text variant="caption" color={color}>
                        {t(`thread.states.${state}`)}
                    </Text>
                </>
            )}
        </Row>
    );
}

function Failure({ message }) {
    const { t } = useTranslation('messages');
    const connected = useSocketConnected();

    async function discard() {
        const question = { title: t('thread.discardTitle'), confirmLabel: t('actions.delete'), danger: true };
        if (await confirm(question)) removeUnsent(message.clientId);
    }

    return (
        <>
            <Text variant="small" color="danger" role="alert" style={styles.reason}>
                {message.failure.message}
            </Text>
            <Row>
                <Button label={t('actions.delete')} variant="link" onPress={discard} />
                <Button
                    label={t('actions.retry')}
                    variant="dangerQuiet"
                    small
                    disabled={!connected}
                    onPress={() => transmit(message)}
                />
            </Row>
        </>
    );
}

/** One row of `timelineOf`. `name` is the other member's. */
export function Bubble({ row: { message, isOwn, state, endsRun }, name, onOpenPhoto }) {
    const { t } = useTranslation('messages');
    const photo = { url: message.photoUrl, label: t(isOwn ? 'thread.ownPhoto' : 'thread.photo', { name }) };
    return (
        <Stack gap="xs" style={[isOwn ? styles.ownSide : styles.otherSide, endsRun && styles.endOfRun]}>
            {message.photoUrl && (
                <Touchable aria-label={photo.label} onPress={() => onOpenPhoto(photo)}>
                    <Photo url={photo.url} size="list" style={styles.photo} />
                </Touchable>
            )}
            {message.body ? (
                <View style={[styles.bubble, isOwn ? styles.own : styles.other]}>
                    <Text
                        selectable
                        color={isOwn ? 'white' : 'text'}
                        aria-label={t('thread.said', { name: isOwn ? t('thread.you') : name, text: message.body })}
                    >
                        {message.body}
                    </Text>
                </View>
            ) : null}
            {endsRun && <DeliveryLine message={message} state={state} />}
            {state === 'failed' && <Failure message={message} />}
        </Stack>
    );
}
