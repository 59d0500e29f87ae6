import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDateTime } from '../../utils/format';
import { Row, Section, Stack, Text } from '..';
import { styles } from './styles/History.styles';

/** What has happened to the booking and when, oldest first. */
export function History({ booking: { history, side, timeZone } }) {
    const { t } = useTranslation('hunter');
    return (
        <Section title={t('history.title')} icon="time-outline">
            <View role="list">
                {history.map(({ event, by, at }, index) => (
                    <Row key={index} gap="md" align="stretch" role="listitem">
                        <View style={styles.rail}>
                            <View style={styles.dot} />
                            {index < history.length - 1 && <View style={styles.line} />}
                        </View>
                        <Stack gap="none" fill style={styles.entry}>
                            <Text variant="strong">
                                {t(`history.events.${event}`, {
                                    context: by === 'system' ? by : undefined,
                                    actor: t(`history.actors.${by === side ? 'you' : by}`),
                                })}
                            </Text>
                            <Text variant="small" color="muted">
                                {formatDateTime(at, timeZone)}
                            </Text>
                        </Stack>
                    </Row>
                ))}
            </View>
        </Section>
    );
}
