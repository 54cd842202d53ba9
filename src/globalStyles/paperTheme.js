import { MD3LightTheme } from 'react-native-paper';

import { colors } from './colors';
import { fontsFor } from './fonts';

export const paperThemeFor = language => ({
  ...MD3LightTheme,
  fonts: { ...MD3LightTheme.fonts, ...fontsFor(language) },
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    background: colors.bg,
    surface: colors.surface,
    surfaceVariant: colors.disabled,
    onSurface: colors.ink,
    inverseSurface: colors.ink,
    outline: colors.outline,
    outlineVariant: colors.line,
    error: colors.danger,
  },
});
