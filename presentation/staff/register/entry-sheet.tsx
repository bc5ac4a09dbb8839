import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatAmountInput, formatRupees } from '@/core/money/format-money';
import { deleteSalaryEntry, type MoneyEntryInput, saveMoneyEntry } from '@/core/staff/salary-entries';
import { moneyEntryFormSchema } from '@/core/staff/staff-schemas';
import { MONEY_KINDS, type MoneyEntry, type StaffMember } from '@/core/staff/staff-tables';
import type { IsoDate } from '@/core/time/india-time';
import { useIsHistoryIncomplete } from '@/presentation/backup';
import { useAccountContext } from '@/presentation/database/account-context';
import { useBusinessDate } from '@/presentation/database/use-business-date';
import {
  Chip,
  ChipRow,
  type Disclosure,
  FormDateField,
  FormMoneyField,
  FormSegmentedControl,
  FormSheet,
  FormTextField,
  showToast,
  useConfirm,
  useTheme,
} from '@/presentation/theme';

import { useStaffCommand } from '../use-staff-command';

export interface EntryTarget {
  date: IsoDate;
  /** The entry to edit. Without it, the sheet adds one. */
  entry?: MoneyEntry;
}

interface EntrySheetProps extends EntryTarget {
  sheet: Disclosure;
  member: StaffMember;
  /** What "Full balance" fills in. */
  unpaidPaise: number;
  onSaved: (date: IsoDate) => void;
}

export function EntrySheet({
  sheet,
  member,
  unpaidPaise,
  date,
  entry,
  onSaved,
}: EntrySheetProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['staff', 'common']);
  const context = useAccountContext();
  const confirm = useConfirm();
  const today = useBusinessDate();
  const isHistoryIncomplete = useIsHistoryIncomplete();
  const form = useForm({
    resolver: zodResolver(moneyEntryFormSchema),
    values: {
      kind: entry?.kind ?? 'advance',
      date,
      amountPaise: entry ? formatAmountInput(entry.amountPaise) : '',
      note: entry?.note ?? '',
    },
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  const save = useStaffCommand((input: MoneyEntryInput) => {
    saveMoneyEntry(context, member.id, { ...input, id: entry?.id });
    sheet.close();
    onSaved(input.date);
    const summary = { kind: t(`kinds.${input.kind}`), amount: formatRupees(input.amountPaise) };
    showToast(t('entry.saved', summary), { tone: 'success' });
  });

  const remove = useStaffCommand(async ({ id, kind: entryKind, amountPaise }: MoneyEntry) => {
    const isConfirmed = await confirm({
      title: t('entry.removeTitle'),
      message: `${t(`kinds.${entryKind}`)} · ${formatRupees(amountPaise)}`,
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteSalaryEntry(context, id);
    sheet.close();
    showToast(t('entry.removed'));
  });

  function fillBalance(): void {
    form.setValue('amountPaise', formatAmountInput(unpaidPaise), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t(entry ? 'entry.edit' : 'entry.add')}
      subtitle={member.name}
      submitLabel={t('common:actions.save')}
      onSubmit={save.run}
      onRemove={entry && (() => remove.run(entry))}
    >
      <FormSegmentedControl
        control={control}
        name="kind"
        label={t('fields.kind')}
        options={MONEY_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <FormMoneyField control={control} name="amountPaise" label={t('fields.amount')} />
      {kind === 'payment' && !entry && unpaidPaise > 0 && !isHistoryIncomplete && (
        <ChipRow isWrapped style={tw`-my-3`}>
          <Chip label={t('entry.fullBalance', { amount: formatRupees(unpaidPaise) })} onPress={fillBalance} />
        </ChipRow>
      )}
      <FormDateField control={control} name="date" label={t('fields.date')} maxDate={today} />
      <FormTextField control={control} name="note" label={t('fields.note')} />
    </FormSheet>
  );
}
