import { findTranslation } from '@/locales';
import { useLanguage } from '@/presentation/i18n';
import { useCommand } from '@/presentation/theme';

/** `useCommand` with the messages of `staff:errors`. */
export const useStaffCommand: typeof useCommand = (command, options) => {
  const language = useLanguage();
  return useCommand(command, {
    getErrorMessage: (code) => findTranslation(language, `staff:errors.${code}`),
    ...options,
  });
};
