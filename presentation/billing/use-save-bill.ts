import { useTranslation } from 'react-i18next';

import type { Bill } from '@/core/billing/bill-tables';
import { type ClockWarning, confirmClock, getClockWarning } from '@/core/billing/clock-warning';
import type { PaymentInput } from '@/core/billing/payments';
import { saveBill } from '@/core/billing/save-bill';
import { useAccountContext } from '@/presentation/database/account-context';
import { useDateFormat } from '@/presentation/i18n';
import { playSuccessHaptic, useConfirm } from '@/presentation/theme';

type SaveBill = (
  orderId: string,
  payment: PaymentInput,
  options: { isPrinted: boolean },
) => Promise<Bill | null>;

/** Saves a bill, first asking about a doubtful clock. Resolves to null if the cashier does not confirm it. */
export function useSaveBill(): SaveBill {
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

  return async (orderId, payment, options) => {
    const warning = getClockWarning(context);
    if (warning) {
      if (
        !(await confirm({
          title: t('clock.title'),
          message: describeWarning(warning),
          confirmLabel: t('clock.confirm'),
        }))
      )
        return null;
      confirmClock(context);
    }
    const bill = saveBill(context, orderId, payment, options);
    playSuccessHaptic();
    return bill;
  };
}
