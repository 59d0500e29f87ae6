import { StyleSheet } from 'react-native';

import { colors, radius, space } from '../../../constants/theme';

export const LOGO = 80;

export const styles = StyleSheet.create({
    cover: { width: '100%', aspectRatio: 16 / 9 },
    band: { padding: space.lg },
    logo: { marginTop: -space.lg - LOGO / 2, borderWidth: 3, borderColor: colors.white },
    facts: { padding: space.lg },
    highlights: { padding: space.lg, borderRadius: radius.card },
    line: { flex: 1 },
});
