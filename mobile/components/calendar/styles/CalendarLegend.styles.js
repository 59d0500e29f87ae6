import { StyleSheet } from 'react-native';

import { colors, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    legend: { justifyContent: 'center', columnGap: space.md },
    swatch: {
        width: 18,
        height: 18,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 5,
        borderWidth: 1,
        borderColor: colors.border,
    },
});
