import { StyleSheet } from 'react-native';

import { colors, radius, shadows, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    photo: { width: '100%', minHeight: 150, justifyContent: 'space-between', padding: space.md },
    price: {
        alignSelf: 'flex-end',
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderRadius: radius.round,
        backgroundColor: colors.navy,
    },
    body: { padding: space.md },
    shrink: { flexShrink: 1 },
    fact: {
        paddingHorizontal: 10,
        paddingVertical: space.sm,
        borderRadius: radius.field,
        backgroundColor: colors.field,
    },
    factValue: { fontWeight: '600' },
    small: { flexDirection: 'row', ...shadows.floating },
    smallPhoto: { width: 92, alignItems: 'flex-start', padding: space.sm },
});
