import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';

export const styles = StyleSheet.create({
    title: { marginTop: space.sm, marginLeft: space.xs },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
    },
    disabled: { opacity: 0.5 },
    divider: { marginLeft: 68 },
});
