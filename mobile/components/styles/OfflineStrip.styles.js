import { StyleSheet } from 'react-native';

import { colors, radius, space } from '../../constants/theme';

export const styles = StyleSheet.create({
    // Reaches up behind the banner's rounded corners.
    strip: {
        justifyContent: 'center',
        marginTop: -radius.sheet,
        paddingTop: radius.sheet + space.sm,
        paddingBottom: space.sm,
        paddingHorizontal: space.lg,
        backgroundColor: colors.danger,
    },
    text: { flexShrink: 1 },
});
