import { StyleSheet } from 'react-native';

import { radius, space, tones } from '../../../constants/theme';

export const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        padding: space.md,
        borderRadius: radius.card,
        backgroundColor: tones.waiting.backgroundColor,
    },
});
