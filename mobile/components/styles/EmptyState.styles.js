import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';

export const styles = StyleSheet.create({
    empty: { alignItems: 'center', paddingHorizontal: space.lg, paddingVertical: space.xxl },
    action: { minWidth: 180, marginTop: space.sm },
});
