import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { colors, radius, tones } from '../constants/theme';
import { styles } from './styles/Icon.styles';

/** Always decoration: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'secondary', style }) {
    return <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />;
}

export function IconTile({ name, tone = 'info', size = 40, round }) {
    const { color, backgroundColor } = tones[tone];
    const borderRadius = round ? radius.round : radius.field;
    return (
        <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
            <Icon name={name} size={size / 2} color={color} />
        </View>
    );
}
