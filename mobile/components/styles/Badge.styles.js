import { StyleSheet } from 'react-native';

import { radius, space } from '../../constants/theme';

export const styles = StyleSheet.create({
    pill: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: 10,
        paddingVertical: space.xs,
        borderRadius: radius.round,
    },
    label: { flexShrink: 1, fontWeight: '700' },
});
