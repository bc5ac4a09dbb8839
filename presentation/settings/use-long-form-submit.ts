import { useEffect } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { dismissToast, showToast } from '@/presentation/theme';

const TOAST_ID = 'invalidFields';

/** Submits a form whose invalid field may be scrolled out of view. A toast points to it until it is corrected. */
export function useLongFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onValid: (values: Output) => unknown,
): () => Promise<unknown> {
  const { t } = useTranslation('settings');
  const hasErrors = Object.keys(useFormState({ control: form.control }).errors).length > 0;

  useEffect(() => (hasErrors ? () => dismissToast(TOAST_ID) : undefined), [hasErrors]);

  return form.handleSubmit(
    (values) => onValid(values),
    () => showToast(t('outlet.checkFields'), { tone: 'error', id: TOAST_ID }),
  );
}
