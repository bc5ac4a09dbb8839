import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';

import { setOpeningCash } from '@/core/cash/cash-commands';
import type { CashDay } from '@/core/cash/cash-day';
import { listOpeningSuggestions } from '@/core/cash/cash-history';
import { openingSchema } from '@/core/cash/cash-schemas';
import { formatAmountInput, formatRupees } from '@/core/money/format-money';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useDateFormat } from '@/presentation/i18n';
import { usePinPrompt } from '@/presentation/pin';
import { Chip, ChipRow, type Disclosure, FormMoneyField, FormSheet, useTheme } from '@/presentation/theme';

import { useCashCommand } from '../use-cash-command';

export function OpeningSheet({ day, sheet }: { day: CashDay; sheet: Disclosure }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['cash', 'common']);
  const { formatDate, formatDayMonth } = useDateFormat();
  const context = useAccountContext();
  const requestPin = usePinPrompt();
  const { businessDate, hasOpening, figures } = day;
  const suggestions = useLiveQuery(listOpeningSuggestions, businessDate);
  const form = useForm({
    resolver: zodResolver(openingSchema),
    values: { amountPaise: hasOpening ? formatAmountInput(figures.openingPaise) : '' },
  });

  const saveOpening = useCashCommand(async ({ amountPaise }: z.output<typeof openingSchema>) => {
    const isChange = hasOpening && amountPaise !== figures.openingPaise;
    if (isChange && !(await requestPin('openingCashChange', formatRupees(amountPaise)))) return;
    setOpeningCash(context, businessDate, amountPaise);
    sheet.close();
  });

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t('figures.opening')}
      subtitle={formatDate(businessDate)}
      submitLabel={t('common:actions.save')}
      onSubmit={saveOpening}
    >
      <View style={tw`gap-1`}>
        <FormMoneyField
          control={form.control}
          name="amountPaise"
          label={t('movements.amount')}
          hint={t('opening.hint')}
        />
        <ChipRow isWrapped>
          {suggestions.map(({ source, businessDate: date, amountPaise }) => (
            <Chip
              key={source}
              label={`${formatRupees(amountPaise)} · ${t(`opening.${source}`)}, ${formatDayMonth(date)}`}
              onPress={() =>
                form.setValue('amountPaise', formatAmountInput(amountPaise), { shouldValidate: true })
              }
            />
          ))}
        </ChipRow>
      </View>
    </FormSheet>
  );
}
