import { StyleSheet } from 'react-native';

import { colors, space } from '../../constants/theme';

export const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    content: { gap: space.md, padding: space.lg },
    room: { flex: 1 },
    footer: {
        gap: space.sm,
        paddingTop: space.md,
        paddingHorizontal: space.lg,
        borderTopWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
});
