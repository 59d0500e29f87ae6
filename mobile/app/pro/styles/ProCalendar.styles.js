import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    mainAction: { flex: 1 },
});
