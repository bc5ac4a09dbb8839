import { createContext, useContext } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type {
  OutletBilling,
  OutletBillingInput,
  OutletProfile,
  OutletProfileInput,
} from '@/core/outlet/outlet-schema';

interface SetupForms {
  profileForm: UseFormReturn<OutletProfileInput, unknown, OutletProfile>;
  billingForm: UseFormReturn<OutletBillingInput, unknown, OutletBilling>;
}

export const SetupFormsContext = createContext<SetupForms | null>(null);

export function useSetupForms(): SetupForms {
  const forms = useContext(SetupFormsContext);
  if (!forms) throw new Error('useSetupForms requires a SetupNavigator ancestor');
  return forms;
}
