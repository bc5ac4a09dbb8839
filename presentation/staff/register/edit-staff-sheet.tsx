import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CommandError } from '@/core/database/command-error';
import { type StaffDetails, updateStaffDetails } from '@/core/staff/staff-members';
import { staffDetailsFormSchema } from '@/core/staff/staff-schemas';
import type { StaffMember } from '@/core/staff/staff-tables';
import { useAccountContext } from '@/presentation/database/account-context';
import { type Disclosure, FormSheet, showToast, useCommand } from '@/presentation/theme';

import { StaffDetailFields } from '../staff-detail-fields';

export function EditStaffSheet({ sheet, member }: { sheet: Disclosure; member: StaffMember }): ReactElement {
  const { t } = useTranslation(['staff', 'common']);
  const context = useAccountContext();
  const form = useForm({
    resolver: zodResolver(staffDetailsFormSchema),
    values: { name: member.name, joinedOn: member.joinedOn, phone: member.phone ?? '' },
  });

  const save = useCommand((details: StaffDetails) => {
    try {
      updateStaffDetails(context, member.id, details);
    } catch (error) {
      if (!(error instanceof CommandError)) throw error;
      // Every refusal of this command is about the joining date.
      return form.setError('joinedOn', { message: `staff:errors.${error.code}` });
    }
    sheet.close();
    showToast(t('common:states.saved'), { tone: 'success' });
  });

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t('member.edit')}
      submitLabel={t('common:actions.save')}
      onSubmit={save.run}
    >
      <FormProvider {...form}>
        <StaffDetailFields />
      </FormProvider>
    </FormSheet>
  );
}
