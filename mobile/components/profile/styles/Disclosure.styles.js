import { StyleSheet } from 'react-native';

import { space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    link: { alignSelf: 'flex-start', marginVertical: -space.sm, paddingHorizontal: 0 },
});
