import { StyleSheet } from 'react-native';

import { colors, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    value: { flex: 1 },
    browserControl: {
        boxSizing: 'border-box',
        width: '100%',
        minWidth: 0,
        borderStyle: 'solid',
        fontFamily: 'System',
        fontSize: 16,
        color: colors.text,
    },
    backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
    card: { gap: space.sm, padding: space.md, borderRadius: radius.sheet, backgroundColor: colors.card },
});
