import { useEffect, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { useSettings } from '#features/settings';
import { createI18n } from '#shared/i18n';
import { ThemeProvider } from '#shared/ui';

/** Applies the language and theme settings. */
export function PreferencesProvider({ children }: PropsWithChildren): React.JSX.Element {
  const { language, theme } = useSettings();
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = theme === 'system' ? systemThemeName : theme;
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <StatusBar barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'} />
      <ThemeProvider themeName={themeName}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
