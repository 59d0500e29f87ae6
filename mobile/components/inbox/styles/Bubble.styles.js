import { StyleSheet } from 'react-native';

import { colors, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    ownSide: { alignItems: 'flex-end' },
    otherSide: { alignItems: 'flex-start' },
    endOfRun: { paddingBottom: space.sm },
    bubble: { maxWidth: '82%', paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.card },
    own: { backgroundColor: colors.navy, borderBottomRightRadius: space.xs },
    other: { backgroundColor: colors.border, borderBottomLeftRadius: space.xs },
    photo: { width: 224, height: 168, borderRadius: radius.card },
    line: { paddingHorizontal: space.xs },
    reason: { maxWidth: '82%', textAlign: 'right' },
});
