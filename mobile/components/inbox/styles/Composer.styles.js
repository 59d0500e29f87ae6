import { Platform, StyleSheet } from 'react-native';

import { colors, layout, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    bar: {
        paddingTop: space.sm,
        paddingHorizontal: space.md,
        borderTopWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: layout.target,
        maxHeight: 132,
        paddingHorizontal: space.lg,
        paddingVertical: 10,
        borderRadius: layout.target / 2,
        borderWidth: 1,
        borderColor: colors.outline,
        fontSize: 16,
        lineHeight: 22,
        color: colors.text,
        // On a phone the box grows with its text by itself.
        ...Platform.select({ web: { fieldSizing: 'content', outlineColor: colors.primary } }),
    },
    send: {
        width: layout.target,
        height: layout.target,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        backgroundColor: colors.primary,
    },
    sendOff: { backgroundColor: colors.border },
    thumbnail: { width: 56, height: 56, borderRadius: radius.field },
    progress: { height: space.xs },
});
