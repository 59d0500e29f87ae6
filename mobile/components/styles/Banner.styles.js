import { StyleSheet } from 'react-native';

import { colors, layout, radius, space } from '../../constants/theme';

export const styles = StyleSheet.create({
    banner: {
        zIndex: 1,
        justifyContent: 'flex-end',
        paddingHorizontal: space.lg,
        paddingBottom: space.md,
        overflow: 'hidden',
        borderBottomLeftRadius: radius.sheet,
        borderBottomRightRadius: radius.sheet,
        backgroundColor: colors.navy,
    },
    row: { minHeight: layout.target },
    longTitle: { fontSize: 16, lineHeight: 21 },
});
