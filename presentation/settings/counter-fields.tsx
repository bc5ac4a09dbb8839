import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_DAY_END_MINUTE, type OutletDetailsInput } from '@/core/outlet/outlet-schema';
import { formatMinuteOfDay } from '@/core/time/time-of-day';
import { useDateFormat } from '@/presentation/i18n';
import { FormMoneyField, FormSelectField, FormTextField } from '@/presentation/theme';

const DAY_END_MINUTES = Array.from({ length: MAX_DAY_END_MINUTE / 60 + 1 }, (_, hour) => hour * 60);

export function CounterFields(): ReactElement {
  const { t } = useTranslation('settings');
  const { formatTimeOfDay } = useDateFormat();
  const { control } = useFormContext<OutletDetailsInput>();
  const dayEndOptions = DAY_END_MINUTES.map((minute) => ({
    value: minute,
    label: minute === 0 ? t('fields.midnight') : formatTimeOfDay(formatMinuteOfDay(minute)),
  }));

  return (
    <>
      <FormMoneyField
        control={control}
        name="packingChargePaise"
        label={t('fields.packingCharge')}
        hint={t('fields.packingChargeHint')}
      />
      <FormTextField
        control={control}
        name="upiId"
        label={t('fields.upiId')}
        hint={t('fields.upiIdHint')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormSelectField
        control={control}
        name="dayEndMinute"
        label={t('fields.dayEnd')}
        hint={t('fields.dayEndHint')}
        options={dayEndOptions}
      />
    </>
  );
}
