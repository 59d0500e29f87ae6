import { StyleSheet } from 'react-native';

import { colors } from '../../../constants/theme';

export const styles = StyleSheet.create({
    current: { borderWidth: 2, borderColor: colors.success },
    price: { fontSize: 32, lineHeight: 40 },
});
