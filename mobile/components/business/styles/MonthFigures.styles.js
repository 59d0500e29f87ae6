import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    wholeRow: { flexBasis: '100%' },
});
