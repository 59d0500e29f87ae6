import { StyleSheet } from 'react-native';

import { colors, layout, radius, space } from '../../../constants/theme';

const SHAPE = 16 / 10;

export const styles = StyleSheet.create({
    frame: { aspectRatio: SHAPE, borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.field },
    drawn: { aspectRatio: 5 / 2 },
    photo: { aspectRatio: SHAPE },
    arrow: { position: 'absolute', top: '50%', marginTop: -layout.target / 2 },
    previous: { left: space.sm },
    next: { right: space.sm },
    counter: {
        position: 'absolute',
        right: space.md,
        bottom: space.md,
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderRadius: radius.round,
        backgroundColor: colors.navy,
    },
});
