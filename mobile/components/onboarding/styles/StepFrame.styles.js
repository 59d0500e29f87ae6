import { StyleSheet } from 'react-native';

import { colors, radius } from '../../../constants/theme';

export const styles = StyleSheet.create({
    dot: {
        width: 28,
        height: 28,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        backgroundColor: colors.border,
    },
    line: { flex: 1, height: 3, borderRadius: radius.round, backgroundColor: colors.border },
    reached: { backgroundColor: colors.primary },
    wide: { flex: 1 },
});
