import { StyleSheet } from 'react-native';

import { space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    placeholder: { padding: space.lg },
    thread: { flex: 1 },
});
