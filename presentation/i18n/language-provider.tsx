import { useLocales } from 'expo-localization';
import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { I18nextProvider } from 'react-i18next';

import { type Language, LANGUAGES } from '@/core/locale/language';
import { I18N_INSTANCES } from '@/locales';

import { useStoredPreference } from './use-stored-preference';

/** Each language under its own name, so that its speakers find it in any interface language. */
export const LANGUAGE_OPTIONS: readonly { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'ta', label: 'தமிழ்' },
  { value: 'hi', label: 'हिन्दी' },
];

const LanguageContext = createContext<Language>('en');
const SetLanguageContext = createContext<((language: Language) => void) | null>(null);

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const [systemLocale] = useLocales();
  const systemLanguage = LANGUAGES.find((language) => language === systemLocale.languageCode) ?? 'en';
  const [language, setLanguage] = useStoredPreference('preferences.language', LANGUAGES, systemLanguage);
  return (
    <LanguageContext value={language}>
      <SetLanguageContext value={setLanguage}>
        <I18nextProvider i18n={I18N_INSTANCES[language]}>{children}</I18nextProvider>
      </SetLanguageContext>
    </LanguageContext>
  );
}

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useSetLanguage(): (language: Language) => void {
  const setLanguage = useContext(SetLanguageContext);
  if (!setLanguage) throw new Error('useSetLanguage requires a LanguageProvider ancestor');
  return setLanguage;
}
