import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { closeDay } from '@/core/cash/cash-commands';
import { getCashDay } from '@/core/cash/cash-day';
import { type CashCount, countSchema, createCountFormValues } from '@/core/cash/cash-schemas';
import type { IsoDate } from '@/core/time/india-time';
import { useAccountContext } from '@/presentation/database/account-context';
import { useBusinessDate } from '@/presentation/database/use-business-date';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useDateFormat } from '@/presentation/i18n';
import {
  AmountRow,
  Button,
  Card,
  FormMoneyField,
  FormSegmentedControl,
  FormTextField,
  NotFoundScreen,
  playSuccessHaptic,
  Screen,
  Text,
  useDiscardGuard,
  useTheme,
} from '@/presentation/theme';

import { CashDayGate } from '../cash-day-gate';
import { dismissToClosing, useDateParameter } from '../cash-routes';
import { CountedCash } from '../counted-cash';
import { useCashCommand } from '../use-cash-command';
import { CountNotices } from './count-notices';
import { DenominationGrid } from './denomination-grid';

const COUNT_METHODS = ['denominations', 'total'] as const;

function CountForm({ date }: { date: IsoDate }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('cash');
  const { formatDate, formatWeekday } = useDateFormat();
  const context = useAccountContext();
  const { figures, hasOpening, closing } = useLiveQuery(getCashDay, date);
  const form = useForm({ resolver: zodResolver(countSchema), defaultValues: createCountFormValues(closing) });
  const { control } = form;
  const values = useWatch({ control });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  // The note is left out, so that an error in it does not hide the running total.
  const countedPaise = countSchema.safeParse({ ...values, note: '' }).data?.countedPaise;

  const saveCount = useCashCommand((count: CashCount) => {
    closeDay(context, date, count);
    playSuccessHaptic();
    allowLeave();
    dismissToClosing(date);
  });

  return (
    <Screen
      title={t(closing ? 'recount' : 'closeDay')}
      subtitle={`${formatWeekday(date)}, ${formatDate(date)}`}
      footer={
        <>
          <CountedCash countedPaise={countedPaise} expectedPaise={figures.expectedPaise} />
          <Button label={t(closing ? 'count.save' : 'closeDay')} onPress={form.handleSubmit(saveCount)} />
        </>
      }
    >
      <CountNotices date={date} />
      <Card style={tw`py-2`}>
        <AmountRow label={t('figures.expected')} amountPaise={figures.expectedPaise} emphasis="strong" />
        {!hasOpening && (
          <Text variant="label" color="muted" style={tw`pb-1`}>
            {t('opening.missing')}
          </Text>
        )}
      </Card>
      <FormSegmentedControl
        control={control}
        name="method"
        label={t('count.method')}
        options={COUNT_METHODS.map((value) => ({ value, label: t(`count.methods.${value}`) }))}
      />
      {values.method === 'total' ? (
        <FormMoneyField control={control} name="total" label={t('figures.counted')} />
      ) : (
        <DenominationGrid form={form} />
      )}
      <FormTextField control={control} name="note" label={t('count.note')} />
    </Screen>
  );
}

export function CountScreen(): ReactElement {
  const date = useDateParameter();
  const today = useBusinessDate();
  if (date === undefined || date > today) return <NotFoundScreen />;
  return (
    <CashDayGate date={date}>
      <CountForm date={date} />
    </CashDayGate>
  );
}
