import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { OutletProfileInput } from '@/core/outlet/outlet-schema';
import { FormTextField } from '@/presentation/theme';

import { LogoField } from './logo-field';

export function ProfileFields(): ReactElement {
  const { t } = useTranslation('settings');
  const { control, setFocus } = useFormContext<OutletProfileInput>();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('addressLines')}
      />
      <FormTextField
        control={control}
        name="addressLines"
        label={t('fields.address')}
        placeholder={t('fields.addressPlaceholder')}
        autoCapitalize="words"
        multiline
      />
      <FormTextField
        control={control}
        name="contactPhone"
        label={t('fields.contactPhone')}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <FormTextField
        control={control}
        name="fssaiNumber"
        label={t('fields.fssaiNumber')}
        keyboardType="number-pad"
      />
      <LogoField />
    </>
  );
}
