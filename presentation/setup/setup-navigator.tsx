import { zodResolver } from '@hookform/resolvers/zod';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import {
  type OutletBillingInput,
  outletBillingSchema,
  type OutletProfileInput,
  outletProfileSchema,
} from '@/core/outlet/outlet-schema';
import { useRevalidation } from '@/presentation/settings/use-revalidation';

import { SetupFormsContext } from './setup-forms-context';

const EMPTY_PROFILE: OutletProfileInput = {
  name: '',
  addressLines: '',
  contactPhone: '',
  fssaiNumber: '',
  logoBase64: null,
};

const EMPTY_BILLING: OutletBillingInput = {
  gstin: '',
  stateCode: '',
  gstScheme: null,
  defaultGstRate: '',
  pricesIncludeGst: false,
  printLanguage: '',
  billPrefix: '',
};

/** Holds the forms above the steps' screens, so that going back a step loses nothing. */
export function SetupNavigator(): ReactElement {
  const profileForm = useForm({ resolver: zodResolver(outletProfileSchema), defaultValues: EMPTY_PROFILE });
  const billingForm = useForm({ resolver: zodResolver(outletBillingSchema), defaultValues: EMPTY_BILLING });
  useRevalidation(billingForm);

  return (
    <SetupFormsContext value={{ profileForm, billingForm }}>
      <Stack screenOptions={{ headerShown: false }} />
    </SetupFormsContext>
  );
}
