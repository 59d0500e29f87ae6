import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    rate: { fontSize: 17 },
});
