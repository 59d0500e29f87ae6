import { StyleSheet } from 'react-native';

import { colors, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    step: { padding: space.md },
    next: { borderColor: colors.primary },
    disc: {
        width: 32,
        height: 32,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        backgroundColor: colors.field,
    },
    doneDisc: { backgroundColor: colors.success },
    nextDisc: { backgroundColor: colors.primary },
});
