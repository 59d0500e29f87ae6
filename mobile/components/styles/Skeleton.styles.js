import { StyleSheet } from 'react-native';

import { colors, space } from '../../constants/theme';

export const styles = StyleSheet.create({
    block: { borderRadius: space.sm, backgroundColor: colors.border },
});
