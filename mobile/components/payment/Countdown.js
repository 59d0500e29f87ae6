import { useTranslation } from 'react-i18next';

import { tones } from '../../constants/theme';
import { Icon, Row, Text } from '..';
import { styles } from './styles/Countdown.styles';

export function Countdown({ timeLeft }) {
    const { t } = useTranslation('hunter');
    const isLastMinute = timeLeft.startsWith('0:');
    const { color, backgroundColor } = tones[isLastMinute ? 'danger' : 'info'];
    return (
        <Row
            accessible
            role="timer"
            aria-label={t('hold.timeLeft', { timeLeft })}
            style={[styles.box, { backgroundColor }]}
        >
            <Icon name="time" color={color} />
            <Text variant="strong" color={color} style={styles.label}>
                {t(isLastMinute ? 'hold.endsSoon' : 'hold.heldForYou')}
            </Text>
            <Text variant="figure" color={color}>
                {timeLeft}
            </Text>
        </Row>
    );
}
