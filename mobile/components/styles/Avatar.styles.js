import { StyleSheet } from 'react-native';

import { colors, radius } from '../../constants/theme';

export const styles = StyleSheet.create({
    disc: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        backgroundColor: colors.primaryTint,
    },
});
