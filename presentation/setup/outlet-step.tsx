import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { ProfileFields } from '@/presentation/settings/profile-fields';

import { useSetupForms } from './setup-forms-context';
import { SetupStep } from './setup-step';
import { SignedInNumber } from './signed-in-number';

export function OutletStep(): ReactElement {
  const router = useRouter();
  const { profileForm } = useSetupForms();
  return (
    <FormProvider {...profileForm}>
      <SetupStep step="outlet" onContinue={profileForm.handleSubmit(() => router.navigate('/setup/tax'))}>
        <ProfileFields />
        <SignedInNumber />
      </SetupStep>
    </FormProvider>
  );
}
