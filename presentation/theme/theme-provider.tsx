import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { LanguageProvider } from '@/presentation/i18n/language-provider';
import { useStoredPreference } from '@/presentation/i18n/use-stored-preference';

import { ErrorBoundary } from './components/error-boundary';
import { ConfirmDialog } from './overlays/confirm-dialog';
import { ToastHost } from './overlays/toast-host';
import { DARK_THEME, LIGHT_THEME, type Theme, ThemeContext } from './theme-context';
import { THEME_PREFERENCES, ThemePreferenceContext } from './theme-preference';
import { FONT_SOURCES } from './typography';

function createNavigationTheme({ colors, isDark }: Theme): typeof DefaultTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { background, border, primary, text } = colors;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background, border, card: background, primary, text },
  };
}

/** Supplies the language, theme and fonts, and hosts the toasts and the confirmation dialog. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement | null {
  const [themePreference, setThemePreference] = useStoredPreference(
    'preferences.theme',
    THEME_PREFERENCES,
    'system',
  );
  const systemScheme = useColorScheme();
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const preferenceState = useMemo(
    () => ({ themePreference, setThemePreference }),
    [themePreference, setThemePreference],
  );

  // A font that fails to load must not block billing: the text then uses the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  if (!isReady) return null;
  return (
    <LanguageProvider>
      <ThemePreferenceContext value={preferenceState}>
        <ThemeContext value={theme}>
          <NavigationThemeProvider value={navigationTheme}>
            <StatusBar style={theme.isDark ? 'light' : 'dark'} />
            <ErrorBoundary>{children}</ErrorBoundary>
            <ConfirmDialog />
            <ToastHost />
          </NavigationThemeProvider>
        </ThemeContext>
      </ThemePreferenceContext>
    </LanguageProvider>
  );
}
