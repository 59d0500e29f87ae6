import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    fill: { flex: 1, minWidth: 0 },
    row: { flexDirection: 'row' },
    spread: { justifyContent: 'space-between' },
    wrap: { flexWrap: 'wrap' },
});
