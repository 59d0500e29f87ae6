import { StyleSheet } from 'react-native';

import { layout, radius } from '../../../constants/theme';

export const styles = StyleSheet.create({
    swatch: {
        width: layout.target,
        height: layout.target,
        borderRadius: radius.round,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
