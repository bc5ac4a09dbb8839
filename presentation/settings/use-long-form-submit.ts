import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { dismissToast, showToast } from '@/presentation/theme';

const TOAST_ID = 'invalidFields';

/** Submits a form whose invalid field may be scrolled out of view. A toast points to it until a submit is valid. */
export function useLongFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onValid: (values: Output) => unknown,
): () => Promise<unknown> {
  const { t } = useTranslation('settings');
  return form.handleSubmit(
    (values) => {
      dismissToast(TOAST_ID);
      return onValid(values);
    },
    () => showToast(t('outlet.checkFields'), { tone: 'error', id: TOAST_ID }),
  );
}
