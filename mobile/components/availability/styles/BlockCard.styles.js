import { StyleSheet } from 'react-native';

import { colors, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    guest: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingVertical: space.sm,
        borderTopWidth: 1,
        borderColor: colors.border,
    },
});
