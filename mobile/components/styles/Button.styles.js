import { StyleSheet } from 'react-native';

import { colors, layout, radius, shadows, space, tones } from '../../constants/theme';

export const styles = StyleSheet.create({
    button: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        borderRadius: radius.card,
    },
    small: { minHeight: layout.target, paddingHorizontal: space.md, borderRadius: radius.field },
    smallCorners: { borderRadius: radius.field },
    main: { backgroundColor: colors.primary, ...shadows.glow },
    solid: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.primary },
    danger: { backgroundColor: colors.danger },
    dangerQuiet: { backgroundColor: tones.danger.backgroundColor },
    link: { minHeight: layout.target, paddingHorizontal: space.sm },
    off: { backgroundColor: colors.border, borderColor: colors.border, boxShadow: 'none' },
    gradient: { position: 'absolute', inset: 0, borderRadius: radius.card },
    label: { flexShrink: 1 },
    iconButton: {
        width: layout.target,
        height: layout.target,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
    },
    faded: { opacity: 0.4 },
});
