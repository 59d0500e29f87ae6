import { StyleSheet } from 'react-native';

import { colors, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    body: { padding: space.lg },
    button: { borderRadius: 0 },
    selling: { backgroundColor: colors.selling },
});
