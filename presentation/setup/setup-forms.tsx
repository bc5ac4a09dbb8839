import { zodResolver } from '@hookform/resolvers/zod';
import { Stack } from 'expo-router';
import { createContext, type ReactElement, useContext } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  type OutletBilling,
  type OutletBillingInput,
  outletBillingSchema,
  type OutletProfile,
  type OutletProfileInput,
  outletProfileSchema,
} from '@/core/outlet/outlet-schema';
import { useRevalidation } from '@/presentation/settings/use-revalidation';

interface SetupForms {
  profileForm: UseFormReturn<OutletProfileInput, unknown, OutletProfile>;
  billingForm: UseFormReturn<OutletBillingInput, unknown, OutletBilling>;
}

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

const SetupFormsContext = createContext<SetupForms | null>(null);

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

export function useSetupForms(): SetupForms {
  const forms = useContext(SetupFormsContext);
  if (!forms) throw new Error('useSetupForms requires a SetupNavigator ancestor');
  return forms;
}
