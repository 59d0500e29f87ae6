import { Platform, StyleSheet } from 'react-native';

import { colors, layout, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    // A browser scrolls a box with hidden overflow to show a focused field. So there the sheet is `detached`, which
    // makes its own box show what overflows, and this one clips it.
    root: { flex: 1, alignItems: 'center', ...Platform.select({ web: { overflow: 'clip' } }) },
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
