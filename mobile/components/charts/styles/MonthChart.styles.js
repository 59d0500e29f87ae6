import { StyleSheet } from 'react-native';

import { colors, space, type } from '../../../constants/theme';

export const AXIS_WIDTH = 44;

export const styles = StyleSheet.create({
    bars: { overflow: 'hidden', pointerEvents: 'none' },
    axisText: { fontSize: type.caption.fontSize, color: colors.secondary },
    months: { flexDirection: 'row', marginLeft: AXIS_WIDTH, marginTop: space.xs },
    month: { flex: 1 },
});
