import { StyleSheet } from 'react-native';

import { colors, layout, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    root: { flex: 1, alignItems: 'center' },
    backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
    column: { flex: 1, width: '100%', maxWidth: layout.column, pointerEvents: 'box-none' },
    background: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet, backgroundColor: colors.card },
    handle: {
        alignSelf: 'center',
        width: 40,
        height: 4,
        marginVertical: space.sm,
        borderRadius: radius.round,
        backgroundColor: colors.border,
    },
    content: { gap: space.md, paddingHorizontal: space.lg },
    title: { flex: 1 },
});
