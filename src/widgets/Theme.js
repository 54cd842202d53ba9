import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';

import { paperThemeFor } from '../globalStyles/paperTheme';

/** Paper's theme, with the fonts of the current language. */
export const Theme = ({ children }) => {
  const { language } = useTranslation().i18n;
  const theme = useMemo(() => paperThemeFor(language), [language]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
};
