import { StyleSheet } from 'react-native';

import { colors, radius, space } from '../../constants/theme';

export const styles = StyleSheet.create({
    box: {
        minHeight: 50,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
        borderRadius: radius.field,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.card,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
    // Below 16, Safari on a phone zooms the page when the field takes focus.
    text: {
        flex: 1,
        minWidth: 0,
        paddingVertical: space.md,
        fontSize: 16,
        color: colors.text,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    multiline: { minHeight: 112, textAlignVertical: 'top' },
});
