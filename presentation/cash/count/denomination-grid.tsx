import type { ReactElement } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import {
  type CashCount,
  type CountFormValues,
  DENOMINATIONS_PAISE,
  getDenominationPaise,
  pieceCountSchema,
} from '@/core/cash/cash-schemas';
import { formatRupees } from '@/core/money/format-money';
import { useTranslateError } from '@/presentation/i18n';
import { FieldMessage, FormTextField, useIsWide, useTheme } from '@/presentation/theme';

export function DenominationGrid({
  form,
}: {
  form: UseFormReturn<CountFormValues, unknown, CashCount>;
}): ReactElement {
  const { tw } = useTheme();
  const isWide = useIsWide();
  const translateError = useTranslateError();
  const { control } = form;
  const pieceCounts = useWatch({ control, name: 'pieceCounts' });
  const gridError = useFormState({ control }).errors.pieceCounts?.root;

  return (
    <View>
      <FieldMessage error={translateError(gridError?.message)} />
      <View style={tw.style('-mx-1 flex-row flex-wrap gap-y-2', gridError && 'pt-2')}>
        {DENOMINATIONS_PAISE.map((denominationPaise, index) => {
          const count = pieceCountSchema.safeParse(pieceCounts[index]).data;
          const isLast = index === DENOMINATIONS_PAISE.length - 1;
          return (
            <FormTextField
              key={denominationPaise}
              control={control}
              name={`pieceCounts.${index}`}
              label={formatRupees(denominationPaise)}
              prefix="×"
              suffix={count ? formatRupees(getDenominationPaise({ denominationPaise, count })) : undefined}
              inputMode="numeric"
              selectTextOnFocus
              returnKeyType={isLast ? 'done' : 'next'}
              submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
              onSubmitEditing={isLast ? undefined : () => form.setFocus(`pieceCounts.${index + 1}`)}
              onChangeText={() => gridError && form.trigger('pieceCounts')}
              style={tw.style('px-1', isWide ? 'w-1/3' : 'w-1/2')}
            />
          );
        })}
      </View>
    </View>
  );
}
