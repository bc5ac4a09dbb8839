import { useTranslation } from 'react-i18next';

import { sumBy } from '@/core/money/arithmetic';
import { sendKot } from '@/core/orders/kot';
import { useAccountContext } from '@/presentation/database/account-context';
import { playSuccessHaptic, showToast, useCommand } from '@/presentation/theme';

export function useSendKot(): (orderId: string) => Promise<boolean> {
  const { t } = useTranslation(['ordering', 'common']);
  const context = useAccountContext();
  return useCommand((orderId: string) => {
    const ticket = sendKot(context, orderId);
    if (!ticket) return showToast(t('kot.nothingNew'), { tone: 'info', id: 'kot' });

    playSuccessHaptic();
    const description = t('common:counts.items', { count: sumBy(ticket.lines, (line) => line.quantity) });
    showToast(t('kot.sent', { ticketNumber: ticket.ticketNumber }), {
      tone: 'success',
      description,
      id: 'kot',
    });
  }).run;
}
