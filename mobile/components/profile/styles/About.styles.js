import { StyleSheet } from 'react-native';

import { space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    more: { alignSelf: 'flex-start', marginVertical: -space.md, paddingHorizontal: 0 },
});
