import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatBillNumber, getNextBillNumberParts } from '@/core/billing/bill-number';
import { billPrefixSchema, type OutletBillingInput } from '@/core/outlet/outlet-schema';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { LANGUAGE_OPTIONS, useToday } from '@/presentation/i18n';
import { FormSelectField, FormTextField } from '@/presentation/theme';

export function PrintingFields(): ReactElement {
  const { t } = useTranslation('settings');
  const { identity } = useAccountContext();
  const { control } = useFormContext<OutletBillingInput>();
  const numberParts = useLiveQuery(getNextBillNumberParts, identity.billSeries, useToday());
  const prefix = billPrefixSchema.safeParse(useWatch({ control, name: 'billPrefix' })).data;
  const prefixHint = prefix
    ? t('fields.billPrefixHint', { billNumber: formatBillNumber(prefix, numberParts) })
    : t('errors.billPrefix');

  return (
    <>
      <FormSelectField
        control={control}
        name="printLanguage"
        label={t('fields.printLanguage')}
        options={LANGUAGE_OPTIONS}
      />
      <FormTextField
        control={control}
        name="billPrefix"
        label={t('fields.billPrefix')}
        hint={prefixHint}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
