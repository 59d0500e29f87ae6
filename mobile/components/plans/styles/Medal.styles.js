import { StyleSheet } from 'react-native';

import { radius } from '../../../constants/theme';

export const styles = StyleSheet.create({
    medal: { width: 48, height: 48, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
