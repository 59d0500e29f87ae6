import { StyleSheet } from 'react-native';

import { radius } from '../../../constants/theme';

export const styles = StyleSheet.create({
    photo: { width: 52, height: 52, borderRadius: radius.field },
});
