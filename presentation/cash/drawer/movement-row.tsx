import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { removeCashMovement } from '@/core/cash/cash-commands';
import type { CashMovementEntry } from '@/core/cash/cash-day';
import { formatRupees } from '@/core/money/format-money';
import { getIndiaDate } from '@/core/time/india-time';
import { useAccountContext } from '@/presentation/database/account-context';
import { useDateFormat } from '@/presentation/i18n';
import { usePinPrompt } from '@/presentation/pin';
import { ActionSheet, ListRow, showToast, Text, useCommand, useDisclosure } from '@/presentation/theme';

export const MOVEMENT_ICONS = { paidIn: 'arrow-down-left', paidOut: 'arrow-up-right' } as const;

export function MovementRow({ entry }: { entry: CashMovementEntry }): ReactElement {
  const { t } = useTranslation('cash');
  const { formatDateTime, formatTime } = useDateFormat();
  const context = useAccountContext();
  const requestPin = usePinPrompt();
  const sheet = useDisclosure();
  const { kind, amountPaise, createdAt } = entry;
  const label = entry.note ?? t(`figures.${kind}`);
  const amount = kind === 'paidIn' ? `+${formatRupees(amountPaise)}` : formatRupees(-amountPaise);
  const isSameDate = getIndiaDate(createdAt) === entry.businessDate;

  const remove = useCommand(async () => {
    if (!(await requestPin('cashEntryRemoval', `${amount} · ${label}`))) return;
    removeCashMovement(context, entry.id);
    showToast(t('movements.removed'));
  });

  return (
    <>
      <ListRow
        icon={MOVEMENT_ICONS[kind]}
        label={label}
        description={isSameDate ? formatTime(createdAt) : formatDateTime(createdAt)}
        trailing={
          <Text weight="semibold" color={kind === 'paidIn' ? 'success' : 'text'} isNumeric>
            {amount}
          </Text>
        }
        onPress={sheet.open}
      />
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={`${t(`figures.${kind}`)} · ${formatRupees(amountPaise)}`}
        subtitle={label}
        actions={[
          {
            icon: 'trash-2',
            label: t('movements.remove'),
            description: t('movements.removeHint'),
            isDestructive: true,
            onPress: remove.run,
          },
        ]}
      />
    </>
  );
}
