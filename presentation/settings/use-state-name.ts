import { getStateName } from '@/core/outlet/gst-states';
import { findTranslation } from '@/locales';
import { useLanguage } from '@/presentation/i18n';

/** Returns a function that names a GST state code in the interface language. */
export function useStateName(): (stateCode: string) => string {
  const language = useLanguage();
  return (stateCode) => findTranslation(language, `settings:states.${stateCode}`) ?? getStateName(stateCode);
}
