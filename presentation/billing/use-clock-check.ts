import { useTranslation } from 'react-i18next';

import { type ClockWarning, confirmClock, getClockWarning } from '@/core/billing/clock-warning';
import { useAccountContext } from '@/presentation/database/account-context';
import { useDateFormat } from '@/presentation/i18n';
import { useConfirm } from '@/presentation/theme';

/** Returns a function that runs `save` at once, or after the cashier has confirmed a doubtful clock. */
export function useClockCheck(): (save: () => void) => void | Promise<void> {
  const { t } = useTranslation('billing');
  const context = useAccountContext();
  const confirm = useConfirm();
  const { formatDate, formatDateTime } = useDateFormat();

  function describeWarning(warning: ClockWarning): string {
    const phoneTime = formatDateTime(context.services.clock.getTimeMs());
    return warning.kind === 'beforeLastBill'
      ? t('clock.beforeLastBill', { phoneTime, lastBillDate: formatDate(warning.lastBillDate) })
      : t('clock.differsFromServer', { phoneTime, serverTime: formatDateTime(warning.serverTimeMs) });
  }

  async function saveIfConfirmed(warning: ClockWarning, save: () => void): Promise<void> {
    const options = {
      title: t('clock.title'),
      message: describeWarning(warning),
      confirmLabel: t('clock.confirm'),
    };
    if (!(await confirm(options))) return;
    confirmClock(context);
    save();
  }

  return (save) => {
    const warning = getClockWarning(context);
    return warning ? saveIfConfirmed(warning, save) : save();
  };
}
