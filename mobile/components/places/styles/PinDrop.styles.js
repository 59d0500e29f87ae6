import { StyleSheet } from 'react-native';

import { colors, layout, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.border },
    page: { flex: 1, width: '100%', maxWidth: layout.column, backgroundColor: colors.page },
    map: {
        flex: 1,
        marginTop: space.sm,
        overflow: 'hidden',
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
    },
    pinLayer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    // The pin's tip, not its middle, marks the spot.
    pin: { marginBottom: 42 },
    footer: { paddingTop: space.md, paddingHorizontal: space.lg, backgroundColor: colors.card },
});
