import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { colors } from '../../constants/theme';
import { IconButton } from '../Button';
import { Row } from '../Layout';
import { Text } from '../Text';
import { styles } from './styles/MonthCalendar.styles';

/** The title of a `month` or `week` between its two arrows. `onStep` gets -1 or 1. */
export function PeriodHeader({ period, title, onStep, isFirst, isLast, loading }) {
    const { t } = useTranslation('calendar');
    return (
        <Row>
            <IconButton
                icon="chevron-back"
                label={t(`${period}.previous`)}
                disabled={isFirst}
                onPress={() => onStep(-1)}
            />
            <Row fill style={styles.title}>
                <Text variant="cardTitle" heading center aria-live="polite">
                    {title}
                </Text>
                {loading && <ActivityIndicator aria-label={t('loading')} color={colors.primary} />}
            </Row>
            <IconButton
                icon="chevron-forward"
                label={t(`${period}.next`)}
                disabled={isLast}
                onPress={() => onStep(1)}
            />
        </Row>
    );
}
