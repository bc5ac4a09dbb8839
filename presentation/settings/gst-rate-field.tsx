import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { GST_RATES, OLDER_GST_RATES, RESTAURANT_GST_RATE } from '@/core/billing/gst-rates';
import { FormSelectField, type Option } from '@/presentation/theme';

import type { PresetSelectProps } from './preset-select-props';

/** Each value is the rate as text, which `gstRateSchema` parses. */
function useGstRateOptions(): Option[] {
  const { t } = useTranslation('settings');

  function describeRate(rate: number): string | undefined {
    if (rate === RESTAURANT_GST_RATE) return t('gstRates.restaurant');
    return OLDER_GST_RATES.includes(rate) ? t('gstRates.older') : undefined;
  }

  return GST_RATES.map((rate) => ({
    value: String(rate),
    label: `${rate}%`,
    description: describeRate(rate),
  }));
}

export function FormGstRateField<Values extends FieldValues, Output>(
  fieldProps: PresetSelectProps<Values, Output> & { label: string },
): ReactElement {
  return <FormSelectField {...fieldProps} options={useGstRateOptions()} />;
}
