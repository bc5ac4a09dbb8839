import { Redirect, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { PrintingFields } from '@/presentation/settings/printing-fields';
import { TaxFields } from '@/presentation/settings/tax-fields';
import { useLongFormSubmit } from '@/presentation/settings/use-long-form-submit';

import { useSetupForms } from './setup-forms-context';
import { SetupStep } from './setup-step';

export function TaxStep(): ReactElement {
  const router = useRouter();
  const { profileForm, billingForm } = useSetupForms();
  const submit = useLongFormSubmit(billingForm, () => router.navigate('/setup/pin'));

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
