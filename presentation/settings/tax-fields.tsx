import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { calculateBill, getTaxPaise } from '@/core/billing/calculate-bill';
import { RESTAURANT_GST_RATE } from '@/core/billing/gst-rates';
import { formatRupees } from '@/core/money/format-money';
import { EXAMPLE_GSTIN, findGstinStateCode } from '@/core/outlet/gstin';
import type { OutletBillingInput } from '@/core/outlet/outlet-schema';
import { FormSelectField, FormSwitchRow, FormTextField, ListGroup } from '@/presentation/theme';

import { FormGstRateField } from './gst-rate-field';
import { FormStateField } from './state-field';

const EXAMPLE_PRICE_PAISE = 100_00;
const GST_SCHEMES = ['regular', 'composition'] as const;

function InclusivePriceSwitch(): ReactElement {
  const { t } = useTranslation('settings');
  const { control } = useFormContext<OutletBillingInput>();
  const [rateText, isInclusive] = useWatch({ control, name: ['defaultGstRate', 'pricesIncludeGst'] });
  const example = calculateBill({
    lines: [
      { unitPricePaise: EXAMPLE_PRICE_PAISE, quantity: 1, gstRate: Number(rateText || RESTAURANT_GST_RATE) },
    ],
    discount: null,
    taxMode: isInclusive ? 'inclusive' : 'exclusive',
    isInterState: false,
  });
  const description = t(isInclusive ? 'fields.inclusiveExample' : 'fields.exclusiveExample', {
    price: formatRupees(EXAMPLE_PRICE_PAISE),
    total: formatRupees(example.totalPaise),
    tax: formatRupees(getTaxPaise(example)),
  });
  return (
    <ListGroup>
      <FormSwitchRow
        control={control}
        name="pricesIncludeGst"
        label={t('fields.pricesIncludeGst')}
        description={description}
      />
    </ListGroup>
  );
}

export function TaxFields(): ReactElement {
  const { t } = useTranslation('settings');
  const { control, getValues, setValue } = useFormContext<OutletBillingInput>();
  const [gstin, gstScheme] = useWatch({ control, name: ['gstin', 'gstScheme'] });
  const hasGstin = gstin.trim() !== '';
  const collectsTax = hasGstin && gstScheme !== 'composition';
  const schemeOptions = GST_SCHEMES.map((value) => ({
    value,
    label: t(`gstSchemes.${value}`),
    description: t(`gstSchemes.${value}Hint`),
  }));

  function fillEmptyState(text: string): void {
    const stateCode = findGstinStateCode(text);
    if (stateCode && getValues('stateCode') === '')
      setValue('stateCode', stateCode, { shouldValidate: true });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="gstin"
        label={t('fields.gstin')}
        hint={t('fields.gstinHint', { example: EXAMPLE_GSTIN })}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={fillEmptyState}
      />
      <FormStateField control={control} name="stateCode" />
      {hasGstin && (
        <FormSelectField
          control={control}
          name="gstScheme"
          label={t('fields.gstScheme')}
          hint={schemeOptions.find((option) => option.value === gstScheme)?.description}
          options={schemeOptions}
        />
      )}
      <FormGstRateField
        control={control}
        name="defaultGstRate"
        label={t('fields.defaultGstRate')}
        hint={t(collectsTax ? 'fields.defaultGstRateHint' : 'fields.unusedGstRateHint')}
      />
      {collectsTax && <InclusivePriceSwitch />}
    </>
  );
}
