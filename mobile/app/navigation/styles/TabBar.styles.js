import { StyleSheet } from 'react-native';

import { colors, radius } from '../../../constants/theme';

export const styles = StyleSheet.create({
    bar: { flexDirection: 'row', paddingTop: 6, backgroundColor: colors.navy },
    tab: { flex: 1, alignItems: 'center' },
    disc: { width: 52, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
    selectedDisc: { backgroundColor: colors.navyTile },
    badge: { position: 'absolute', top: -2, left: 28, fontSize: 11, fontWeight: '700' },
});
