import { StyleSheet } from 'react-native';

import { colors, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    input: { flex: 1 },
    clear: { marginRight: -space.sm },
    shortcut: { flexGrow: 1 },
    row: {
        minHeight: 50,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
    },
    rowText: { flex: 1 },
    preview: {
        height: 180,
        overflow: 'hidden',
        borderRadius: radius.field,
        borderWidth: 1,
        borderColor: colors.border,
    },
});
