import { Redirect, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PrintingFields } from '@/presentation/settings/printing-fields';
import { TaxFields } from '@/presentation/settings/tax-fields';
import { showFailure } from '@/presentation/theme';

import { useSetupForms } from './setup-forms';
import { SetupStep } from './setup-step';

export function TaxStep(): ReactElement {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const { profileForm, billingForm } = useSetupForms();
  const submit = billingForm.handleSubmit(
    () => router.navigate('/setup/pin'),
    () => showFailure(t('outlet.checkFields')),
  );

  // A link can open this step before the first one.
  if (profileForm.getValues('name') === '') return <Redirect href="/setup" />;
  return (
    <FormProvider {...billingForm}>
      <SetupStep step="tax" onContinue={submit}>
        <TaxFields />
        <PrintingFields />
      </SetupStep>
    </FormProvider>
  );
}
