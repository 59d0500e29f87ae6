import { StyleSheet } from 'react-native';

import { colors, radius, shadows, space } from '../../constants/theme';

export const styles = StyleSheet.create({
    card: {
        gap: space.md,
        padding: space.lg,
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
        ...shadows.card,
    },
    flush: { gap: 0, padding: 0, overflow: 'hidden' },
    panel: { gap: space.xs, padding: space.md, borderRadius: radius.field, backgroundColor: colors.field },
});
