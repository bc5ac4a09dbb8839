import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';

import { addCashMovement } from '@/core/cash/cash-commands';
import { movementSchema } from '@/core/cash/cash-schemas';
import type { CashMovementKind } from '@/core/cash/cash-tables';
import { formatRupees } from '@/core/money/format-money';
import type { IsoDate } from '@/core/time/india-time';
import { useAccountContext } from '@/presentation/database/account-context';
import { useDateFormat } from '@/presentation/i18n';
import { usePinPrompt } from '@/presentation/pin';
import {
  Chip,
  ChipRow,
  type Disclosure,
  FormMoneyField,
  FormSheet,
  FormTextField,
} from '@/presentation/theme';

import { useCashCommand } from '../use-cash-command';

const NOTE_PRESETS = {
  paidIn: ['change', 'fromOwner', 'fromBank'],
  paidOut: ['milk', 'vegetables', 'gas', 'wages', 'toOwner'],
} as const;

interface MovementSheetProps {
  kind: CashMovementKind;
  businessDate: IsoDate;
  sheet: Disclosure;
}

export function MovementSheet({ kind, businessDate, sheet }: MovementSheetProps): ReactElement {
  const { t } = useTranslation(['cash', 'common']);
  const { formatDate } = useDateFormat();
  const context = useAccountContext();
  const requestPin = usePinPrompt();
  const form = useForm({
    resolver: zodResolver(movementSchema),
    defaultValues: { amountPaise: '', note: '' },
  });
  const presetNotes = NOTE_PRESETS[kind].map((preset) => t(`movements.presets.${preset}`));

  const saveMovement = useCashCommand(async ({ amountPaise, note }: z.output<typeof movementSchema>) => {
    const detail = `${formatRupees(amountPaise)} · ${note}`;
    if (kind === 'paidOut' && !(await requestPin('cashPaidOut', detail))) return;
    addCashMovement(context, businessDate, { kind, amountPaise, note });
    sheet.close();
  });

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t(`figures.${kind}`)}
      subtitle={formatDate(businessDate)}
      submitLabel={t('common:actions.save')}
      onSubmit={saveMovement}
    >
      <FormMoneyField control={form.control} name="amountPaise" label={t('movements.amount')} />
      <View>
        <FormTextField control={form.control} name="note" label={t('movements.note')} />
        <ChipRow isWrapped>
          {presetNotes.map((note) => (
            <Chip
              key={note}
              label={note}
              onPress={() => form.setValue('note', note, { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      </View>
    </FormSheet>
  );
}
