import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_OPTIONS, useLanguage, useSetLanguage } from '@/presentation/i18n';
import {
  type IconName,
  RadioGroup,
  Screen,
  Text,
  THEME_PREFERENCES,
  type ThemePreference,
  useTheme,
  useThemePreference,
} from '@/presentation/theme';

const THEME_ICONS: Record<ThemePreference, IconName> = { system: 'smartphone', light: 'sun', dark: 'moon' };

export function AppearanceScreen(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const setLanguage = useSetLanguage();
  const { themePreference, setThemePreference } = useThemePreference();
  const themeOptions = THEME_PREFERENCES.map((value) => ({
    value,
    label: t(`appearance.themes.${value}`),
    icon: THEME_ICONS[value],
  }));

  return (
    <Screen title={t('appearance.title')}>
      <RadioGroup
        title={t('appearance.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
      <Text variant="secondary" color="muted" style={tw`-mt-2 mb-2 px-1`}>
        {t('appearance.languageHint')}
      </Text>
      <RadioGroup
        title={t('appearance.theme')}
        options={themeOptions}
        value={themePreference}
        onChange={setThemePreference}
      />
    </Screen>
  );
}
