import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { completeSetup } from '@/core/outlet/outlet-details';
import { outletBillingSchema, outletProfileSchema } from '@/core/outlet/outlet-schema';
import { useAccountContext } from '@/presentation/database/account-context';
import { NewPinEntry } from '@/presentation/pin/new-pin-entry';

import { useSetupForms } from './setup-forms-context';
import { SetupStep } from './setup-step';

/** The account's navigator leaves Setup for Home as soon as the outlet exists. */
export function PinStep(): ReactElement {
  const context = useAccountContext();
  const { profileForm, billingForm } = useSetupForms();
  const profile = outletProfileSchema.safeParse(profileForm.getValues()).data;
  const billing = outletBillingSchema.safeParse(billingForm.getValues()).data;

  if (!profile || !billing) return <Redirect href="/setup" />;
  return (
    <SetupStep step="pin">
      <NewPinEntry onSubmit={(pin) => completeSetup(context, { ...profile, ...billing }, pin)} />
    </SetupStep>
  );
}
