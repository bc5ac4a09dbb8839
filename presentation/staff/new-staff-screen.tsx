import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { addStaffMember, type NewStaffInput } from '@/core/staff/staff-members';
import { newStaffFormSchema } from '@/core/staff/staff-schemas';
import { useAccountContext } from '@/presentation/database/account-context';
import { useBusinessDate } from '@/presentation/database/use-business-date';
import { Button, FormMoneyField, Screen, showToast, useDiscardGuard, useGoBack } from '@/presentation/theme';

import { StaffDetailFields } from './staff-detail-fields';
import { useStaffCommand } from './use-staff-command';

export function NewStaffScreen(): ReactElement {
  const { t } = useTranslation(['staff', 'common']);
  const context = useAccountContext();
  const goBack = useGoBack();
  const today = useBusinessDate();
  const form = useForm({
    resolver: zodResolver(newStaffFormSchema),
    defaultValues: { name: '', salaryPaise: '', joinedOn: today, phone: '' },
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  const save = useStaffCommand((input: NewStaffInput) => {
    addStaffMember(context, input);
    showToast(t('member.added', { name: input.name }), { tone: 'success' });
    allowLeave();
    goBack();
  });

  return (
    <Screen
      title={t('member.add')}
      footer={<Button label={t('common:actions.save')} onPress={form.handleSubmit(save.run)} />}
    >
      <FormProvider {...form}>
        <StaffDetailFields autoFocus>
          <FormMoneyField control={form.control} name="salaryPaise" label={t('fields.salary')} />
        </StaffDetailFields>
      </FormProvider>
    </Screen>
  );
}
