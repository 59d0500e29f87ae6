import { DefaultTheme } from '@react-navigation/native';
// Paper's Babel plugin has no entry for its themes, and would bundle the whole library for this one.
import { MD3LightTheme } from 'react-native-paper/lib/module/styles/themes/v3/LightTheme';

import { colors } from './theme';

export const paperTheme = {
    ...MD3LightTheme,
    colors: {
        ...MD3LightTheme.colors,
        primary: colors.primary,
        primaryContainer: colors.primaryTint,
        onPrimaryContainer: colors.onPrimaryTint,
        secondaryContainer: colors.primaryTint,
        onSecondaryContainer: colors.onPrimaryTint,
        background: colors.page,
        surface: colors.card,
        surfaceVariant: colors.field,
        onSurface: colors.text,
        onSurfaceVariant: colors.secondary,
        outline: colors.outline,
        outlineVariant: colors.border,
        error: colors.danger,
        backdrop: colors.scrim,
    },
};

export const navigationTheme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page, text: colors.text },
};
