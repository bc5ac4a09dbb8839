export { LANGUAGE_OPTIONS, useLanguage, useSetLanguage } from './language-provider';
export { useDateFormat, useToday } from './use-date-format';
export { useTranslateError } from './use-translate-error';
