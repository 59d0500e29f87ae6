import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    icon: { marginTop: 1 },
    text: { flex: 1 },
    value: { maxWidth: '60%', fontWeight: '700', textAlign: 'right' },
});
