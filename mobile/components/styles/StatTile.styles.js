import { StyleSheet } from 'react-native';

import { colors, radius, space } from '../../constants/theme';

export const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        flexShrink: 1,
        alignSelf: 'stretch',
        minWidth: 84,
        gap: 2,
        padding: space.md,
        borderRadius: radius.card,
        backgroundColor: colors.navyTile,
    },
    light: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
});
