import { StyleSheet } from 'react-native';

import { colors, radius, shadows, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.navy },
    content: { flexGrow: 1 },
    hero: { flexGrow: 1, justifyContent: 'space-between' },
    // Ends behind the headline, where the gradient has turned to navy.
    scenery: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 64 },
    brand: { paddingHorizontal: space.xl, letterSpacing: 2 },
    pitch: { gap: space.sm, padding: space.xl, paddingTop: space.xxl },
    card: {
        marginHorizontal: space.lg,
        padding: 20,
        borderRadius: radius.sheet,
        backgroundColor: colors.card,
        ...shadows.floating,
    },
});
