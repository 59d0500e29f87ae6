import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    star: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
});
