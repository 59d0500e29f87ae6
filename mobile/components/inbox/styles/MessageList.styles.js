import { StyleSheet } from 'react-native';

import { colors, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    room: { flex: 1 },
    empty: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
    row: { paddingHorizontal: space.lg, paddingBottom: space.xs },
    day: { paddingVertical: space.md },
    fullPhoto: { width: '100%', aspectRatio: 3 / 4, borderRadius: radius.card, backgroundColor: colors.navy },
});
