import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatRupees } from '@/core/money/format-money';
import { changeSalary, removeSalaryChange } from '@/core/staff/staff-members';
import { salaryFormSchema } from '@/core/staff/staff-schemas';
import type { DatedSalary, StaffMember } from '@/core/staff/staff-tables';
import { addMonths, getMonthRange, splitByMonth } from '@/core/time/date-ranges';
import type { IsoDate } from '@/core/time/india-time';
import { useAccountContext } from '@/presentation/database/account-context';
import { useBusinessDate } from '@/presentation/database/use-business-date';
import { useDateFormat } from '@/presentation/i18n';
import {
  type Disclosure,
  FormMoneyField,
  FormSelectField,
  FormSheet,
  IconButton,
  ListGroup,
  ListRow,
  showToast,
  useCommand,
  useConfirm,
} from '@/presentation/theme';

/** The first days of the months from next month back to the month of `joinedOn`. */
function listStartDates(joinedOn: IsoDate, today: IsoDate): IsoDate[] {
  return splitByMonth({ startDate: getMonthRange(joinedOn).startDate, endDate: addMonths(today, 1) })
    .map(({ startDate }) => startDate)
    .reverse();
}

export function SalarySheet({ sheet, member }: { sheet: Disclosure; member: StaffMember }): ReactElement {
  const { t } = useTranslation(['staff', 'common']);
  const { formatMonth } = useDateFormat();
  const context = useAccountContext();
  const confirm = useConfirm();
  const today = useBusinessDate();
  const form = useForm({
    resolver: zodResolver(salaryFormSchema),
    values: { salaryPaise: '', startDate: getMonthRange(today).startDate },
  });

  const save = useCommand((salary: DatedSalary) => {
    changeSalary(context, member.id, salary);
    sheet.close();
    showToast(t('monthlySalary', { amount: formatRupees(salary.salaryPaise) }), {
      tone: 'success',
      description: t('salary.since', { month: formatMonth(salary.startDate) }),
    });
  });

  const remove = useCommand(async (startDate: IsoDate) => {
    const isConfirmed = await confirm({
      title: t('salary.removeTitle'),
      message: t('salary.removeMessage', { month: formatMonth(startDate) }),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeSalaryChange(context, member.id, startDate);
  });

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t('salary.change')}
      subtitle={member.name}
      submitLabel={t('common:actions.save')}
      onSubmit={save.run}
    >
      <FormMoneyField control={form.control} name="salaryPaise" label={t('fields.salary')} />
      <FormSelectField
        control={form.control}
        name="startDate"
        label={t('salary.startMonth')}
        hint={t('salary.hint')}
        options={listStartDates(member.joinedOn, today).map((value) => ({
          value,
          label: formatMonth(value),
        }))}
      />
      <ListGroup title={t('salary.history')}>
        {member.salaries.map(({ startDate, salaryPaise }, index) => (
          <ListRow
            key={startDate}
            label={formatRupees(salaryPaise)}
            description={t('salary.since', { month: formatMonth(startDate) })}
            trailing={
              index > 0 && (
                <IconButton
                  icon="trash-2"
                  color="muted"
                  label={t('salary.remove', { month: formatMonth(startDate) })}
                  onPress={() => remove.run(startDate)}
                />
              )
            }
          />
        ))}
      </ListGroup>
    </FormSheet>
  );
}
