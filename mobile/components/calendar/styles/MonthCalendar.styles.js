import { StyleSheet } from 'react-native';

import { colors, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    card: { gap: space.xs, padding: space.sm },
    narrowCard: { marginHorizontal: -space.md, paddingHorizontal: 1 },
    title: { justifyContent: 'center' },
    grid: { paddingLeft: 0, paddingRight: 0 },
    weekdays: { flexDirection: 'row', paddingBottom: space.xs },
    weekday: { flex: 1 },
    foot: {
        gap: space.sm,
        marginTop: space.xs,
        paddingTop: space.md,
        paddingBottom: space.xs,
        paddingHorizontal: space.xs,
        borderTopWidth: 1,
        borderColor: colors.border,
    },
});
