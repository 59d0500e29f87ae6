import { StyleSheet } from 'react-native';

import { colors, space } from '../../../constants/theme';

const CORNER = 10;
const GAP = 1.5;
const joinsLeft = { left: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 };
const joinsRight = { right: -0.5, borderTopRightRadius: 0, borderBottomRightRadius: 0 };

export const styles = StyleSheet.create({
    cell: { alignSelf: 'stretch', flexGrow: 1, minHeight: 54, paddingVertical: space.xs, borderRadius: CORNER },
    fill: { position: 'absolute', top: 0, bottom: 0, left: GAP, right: GAP, borderRadius: CORNER },
    start: joinsRight,
    middle: { ...joinsLeft, ...joinsRight },
    end: joinsLeft,
    outline: { left: 0, right: 0, borderWidth: 2, borderColor: colors.primary },
    head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
    number: { fontWeight: '700' },
    today: { textDecorationLine: 'underline' },
    line: { fontSize: 10, lineHeight: 13, letterSpacing: -0.2 },
    firstLine: { fontWeight: '600' },
});
