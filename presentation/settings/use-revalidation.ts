import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** After a failed submit, validates the whole form on each change, since one field can fix another's error. */
export function useRevalidation<Values extends FieldValues, Output>({
  formState: { isSubmitted },
  trigger,
  watch,
}: UseFormReturn<Values, unknown, Output>): void {
  useEffect(() => {
    if (!isSubmitted) return;
    const subscription = watch(() => void trigger());
    return () => subscription.unsubscribe();
  }, [isSubmitted, trigger, watch]);
}
