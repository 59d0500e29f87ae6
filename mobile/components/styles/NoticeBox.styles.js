import { StyleSheet } from 'react-native';

import { layout, radius, space } from '../../constants/theme';

export const styles = StyleSheet.create({
    box: { padding: space.md, borderRadius: radius.field },
    title: { fontWeight: '700' },
    action: {
        alignSelf: 'flex-start',
        minHeight: layout.target,
        minWidth: layout.target,
        justifyContent: 'center',
        marginVertical: -space.sm,
    },
    actionLabel: { textDecorationLine: 'underline' },
});
