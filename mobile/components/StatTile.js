import { View } from 'react-native';

import { Icon } from './Icon';
import { styles } from './styles/StatTile.styles';
import { Text } from './Text';

/** A big figure over its label, on navy or, with `light`, on white. Tiles in a wrapping Row share its width. */
export function StatTile({ label, value, icon, light, style }) {
    return (
        <View accessible style={[styles.tile, light && styles.light, style]}>
            {icon && <Icon name={icon} color={light ? 'primary' : 'accent'} />}
            <Text variant="figure" color={light ? 'text' : 'white'}>
                {value}
            </Text>
            <Text variant="caption" color={light ? 'secondary' : 'onNavy'}>
                {label}
            </Text>
        </View>
    );
}
