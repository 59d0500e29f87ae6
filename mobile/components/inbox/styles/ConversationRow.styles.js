import { StyleSheet } from 'react-native';

import { colors, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
    grow: { flex: 1 },
    unread: { fontWeight: '700' },
    disc: {
        alignSelf: 'center',
        fontSize: 12,
        fontWeight: '700',
        color: colors.white,
        backgroundColor: colors.primary,
    },
});
