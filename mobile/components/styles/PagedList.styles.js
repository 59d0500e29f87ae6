import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';

export const styles = StyleSheet.create({
    gap: { height: space.md },
    header: { marginBottom: space.md },
    footer: { marginTop: space.md },
});
