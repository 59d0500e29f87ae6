import { StyleSheet } from 'react-native';

import { colors, radius, shadows, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.navy },
    scenery: { position: 'absolute', top: 0, left: 0, right: 0, height: '44%' },
    dusk: { position: 'absolute', inset: 0 },
    content: { flexGrow: 1, gap: space.xl, paddingHorizontal: space.lg },
    brand: { flexGrow: 1, paddingHorizontal: space.sm, letterSpacing: 2 },
    pitch: { paddingHorizontal: space.sm },
    card: { padding: 20, borderRadius: radius.sheet, backgroundColor: colors.card, ...shadows.floating },
});
