import { StyleSheet } from 'react-native';

import { layout, radius } from '../../../constants/theme';

export const styles = StyleSheet.create({
    swatch: {
        flexBasis: '20%',
        flexGrow: 1,
        height: layout.target,
        borderRadius: radius.field,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
