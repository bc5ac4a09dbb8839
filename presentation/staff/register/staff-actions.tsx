import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setStaffActive } from '@/core/staff/staff-members';
import type { StaffMember } from '@/core/staff/staff-tables';
import { useAccountContext } from '@/presentation/database/account-context';
import { useDateFormat } from '@/presentation/i18n';
import { OptionsButton, useCommand, useConfirm, useDisclosure } from '@/presentation/theme';

import { EditStaffSheet } from './edit-staff-sheet';
import { SalarySheet } from './salary-sheet';

export function StaffActions({ member }: { member: StaffMember }): ReactElement {
  const { t } = useTranslation('staff');
  const { formatDate } = useDateFormat();
  const context = useAccountContext();
  const confirm = useConfirm();
  const editSheet = useDisclosure();
  const salarySheet = useDisclosure();

  const reactivate = useCommand(() => setStaffActive(context, member.id, true));
  const deactivate = useCommand(async () => {
    const isConfirmed = await confirm({
      title: t('member.deactivateTitle', { name: member.name }),
      message: t('member.deactivateMessage'),
      confirmLabel: t('member.deactivate'),
      isDestructive: true,
    });
    if (isConfirmed) setStaffActive(context, member.id, false);
  });

  return (
    <>
      <OptionsButton
        title={member.name}
        subtitle={t('member.joined', { date: formatDate(member.joinedOn) })}
        actions={[
          { icon: 'pencil', label: t('member.edit'), onPress: editSheet.open },
          { icon: 'indian-rupee', label: t('salary.change'), onPress: salarySheet.open },
          member.isActive
            ? { icon: 'user-x', label: t('member.deactivate'), isDestructive: true, onPress: deactivate.run }
            : { icon: 'user-check', label: t('member.reactivate'), onPress: reactivate.run },
        ]}
      />
      <EditStaffSheet sheet={editSheet} member={member} />
      <SalarySheet sheet={salarySheet} member={member} />
    </>
  );
}
