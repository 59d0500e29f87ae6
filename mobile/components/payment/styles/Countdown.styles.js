import { StyleSheet } from 'react-native';

import { radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    box: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.field },
    label: { flex: 1 },
});
