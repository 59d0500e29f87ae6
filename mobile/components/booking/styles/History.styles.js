import { StyleSheet } from 'react-native';

import { colors, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    rail: { width: 20, alignItems: 'center', paddingTop: 6 },
    dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.primary },
    line: { flex: 1, width: 2, marginTop: 6, backgroundColor: colors.border },
    entry: { paddingBottom: space.md },
});
