import { createInstance, type i18n, type TFunction } from 'i18next';

import type { Language } from '@/core/locale/language';

import { en } from './en';
import { hi } from './hi';
import { ta } from './ta';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

type Namespace = keyof typeof en;

export const resources = { en, ta, hi };

// Hermes has no Intl.PluralRules. For a language code without a region, i18next then uses `_one` for a
// count of 1 and `_other` for the rest, which reads correctly in all three languages.
function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** One instance per language, because the interface and the receipts can use different ones. */
export const I18N_INSTANCES: Record<Language, i18n> = {
  en: createI18n('en'),
  ta: createI18n('ta'),
  hi: createI18n('hi'),
};

export function getTranslator<Name extends Namespace>(language: Language, namespace: Name): TFunction<Name> {
  return I18N_INSTANCES[language].getFixedT(language, namespace);
}

/** Looks up a `namespace:key` that is known only at run time. Returns undefined for an unknown key. */
export function findTranslation(language: Language, key: string): string | undefined {
  const instance = I18N_INSTANCES[language];
  return instance.exists(key) ? instance.t(key, { defaultValue: key }) : undefined;
}
