import { StyleSheet } from 'react-native';

import { colors, layout, shadows } from '../constants/theme';

export const styles = StyleSheet.create({
    window: { backgroundColor: colors.border },
    column: {
        flex: 1,
        alignSelf: 'center',
        width: '100%',
        maxWidth: layout.column,
        backgroundColor: colors.page,
        ...shadows.floating,
    },
});
