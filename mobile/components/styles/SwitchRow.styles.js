import { StyleSheet } from 'react-native';

import { colors, layout, radius, space } from '../../constants/theme';

export const styles = StyleSheet.create({
    row: { minHeight: layout.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
    track: { width: 52, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
    on: { alignItems: 'flex-end', backgroundColor: colors.primary },
    disabled: { opacity: 0.4 },
    thumb: {
        width: 26,
        height: 26,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        backgroundColor: colors.white,
    },
});
