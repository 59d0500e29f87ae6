import { View } from 'react-native';

import { Icon } from '..';
import { medals, tones } from '../../constants/theme';
import { styles } from './styles/Medal.styles';

export function Medal({ plan }) {
    const { color, backgroundColor } = medals[plan] ?? tones.neutral;
    return (
        <View style={[styles.medal, { backgroundColor }]}>
            <Icon name="ribbon" size={26} color={color} />
        </View>
    );
}
