import type { PropsWithChildren, ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import type { staffDetailsFormSchema } from '@/core/staff/staff-schemas';
import { useBusinessDate } from '@/presentation/database/use-business-date';
import { FormDateField, FormTextField } from '@/presentation/theme';

type StaffDetailValues = z.input<typeof staffDetailsFormSchema>;

/** Needs a FormProvider. `children` follow the name field. */
export function StaffDetailFields({
  autoFocus,
  children,
}: PropsWithChildren<{ autoFocus?: boolean }>): ReactElement {
  const { t } = useTranslation('staff');
  const { control } = useFormContext<StaffDetailValues>();
  const today = useBusinessDate();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={autoFocus}
      />
      {children}
      <FormDateField control={control} name="joinedOn" label={t('fields.joinedOn')} maxDate={today} />
      <FormTextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        hint={t('fields.phoneHint')}
        keyboardType="phone-pad"
      />
    </>
  );
}
