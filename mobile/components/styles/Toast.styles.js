import { StyleSheet } from 'react-native';

import { colors, radius, shadows, space } from '../../constants/theme';

export const styles = StyleSheet.create({
    place: {
        position: 'absolute',
        zIndex: 10,
        left: space.lg,
        right: space.lg,
        alignItems: 'center',
        pointerEvents: 'none',
    },
    toast: {
        maxWidth: '100%',
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: colors.secondary,
        backgroundColor: colors.navy,
        ...shadows.floating,
    },
    message: { flexShrink: 1 },
});
