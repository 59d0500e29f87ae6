import { View } from 'react-native';

import { tones } from '../../constants/theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { SELECTED_PAINT } from './DayCell';
import { styles } from './styles/CalendarLegend.styles';

/** `items` are `{ label, tone, icon?, selected? }`, as the days have them. */
export function CalendarLegend({ items }) {
    return (
        <Row wrap style={styles.legend}>
            {items.map(({ label, tone, icon, selected }) => {
                const { color, backgroundColor } = selected ? SELECTED_PAINT : tones[tone];
                return (
                    <Row key={label} gap="xs">
                        <View style={[styles.swatch, { backgroundColor }]}>
                            {icon && <Icon name={icon} size={10} color={color} />}
                        </View>
                        <Text variant="caption" color="secondary">
                            {label}
                        </Text>
                    </Row>
                );
            })}
        </Row>
    );
}
