import { StyleSheet } from 'react-native';

import { colors, radius } from '../../../constants/theme';

export const styles = StyleSheet.create({
    track: { height: 10, borderRadius: radius.round, backgroundColor: colors.field },
    bar: { height: '100%', borderRadius: radius.round },
});
