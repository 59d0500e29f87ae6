import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';

export const styles = StyleSheet.create({
    section: { marginTop: space.sm },
    title: { flex: 1 },
});
