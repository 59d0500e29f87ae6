import { View } from 'react-native';

import { colors } from '../constants/theme';
import { styles } from './styles/Card.styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `edge` colours the left edge, and `flush` drops the padding. With `onPress` it must hold no other control. */
export function Card({ edge, flush, style, ...props }) {
    const Frame = props.onPress ? Touchable : View;
    const edgeStyle = edge && { borderLeftWidth: 4, borderLeftColor: colors[edge] ?? edge };
    return <Frame style={[styles.card, flush && styles.flush, edgeStyle, style]} {...props} />;
}

/** A pale inner panel, under a small upper-case label. */
export function Panel({ label, children, style }) {
    return (
        <View style={[styles.panel, style]}>
            {label ? (
                <Text variant="label" color="secondary">
                    {label}
                </Text>
            ) : null}
            {children}
        </View>
    );
}
