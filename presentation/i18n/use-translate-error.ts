import { useCallback } from 'react';

import { findTranslation, getTranslator } from '@/locales';

import { useLanguage } from './language-provider';

/**
 * Translates a schema's message: `namespace:key`, or a code under `common:validation`.
 * Any other message, such as one of zod's English defaults, becomes a generic one.
 */
export function useTranslateError(): (message: string | null | undefined) => string | undefined {
  const language = useLanguage();
  return useCallback(
    (message) => {
      if (!message) return undefined;
      const key = message.includes(':') ? message : `common:validation.${message}`;
      return findTranslation(language, key) ?? getTranslator(language, 'common')('validation.invalid');
    },
    [language],
  );
}
