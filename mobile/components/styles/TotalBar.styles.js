import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    total: { flexGrow: 1, flexShrink: 1 },
    button: { flexGrow: 1, minWidth: 120 },
});
