import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    label: { fontWeight: '600' },
    errorIcon: { marginTop: 2 },
    error: { flex: 1 },
});
