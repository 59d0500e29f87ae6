import { StyleSheet } from 'react-native';

import { colors, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.field,
        borderWidth: 1,
        borderColor: colors.border,
    },
    chosen: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
    off: { backgroundColor: colors.page },
});
