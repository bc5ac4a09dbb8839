import type { PaymentMode } from '@/core/billing/bill-tables';
import type { Database } from '@/core/database/database';
import type { Language } from '@/core/locale/language';
import { formatRupees } from '@/core/money/format-money';
import { getSalesTotal, listSales } from '@/core/sales/sales-queries';
import { getTimeMsAt, type IsoDate } from '@/core/time/india-time';
import { getTranslator } from '@/locales';

import type { LocalNotification } from './notifier';

export const DAILY_SUMMARY_ID = 'daily-summary';

const SUMMARY_MINUTE_OF_DAY = 22 * 60;

export function getSummaryTimeMs(businessDate: IsoDate): number {
  return getTimeMsAt(businessDate, SUMMARY_MINUTE_OF_DAY);
}

/** Null when `businessDate` has no bills, paid or cancelled. */
export function createDailySummary(
  database: Database,
  businessDate: IsoDate,
  language: Language,
): LocalNotification | null {
  const range = { startDate: businessDate, endDate: businessDate };
  const total = getSalesTotal(database, range);
  const cancelledCount = listSales(database, 'cancelled', range)[0]?.count ?? 0;
  if (total.count + cancelledCount === 0) return null;

  const translate = getTranslator(language, 'notifications');
  const translateCommon = getTranslator(language, 'common');
  const details = [
    translateCommon('counts.bills', { count: total.count }),
    ...listSales(database, 'paymentMode', range).map(
      ({ key, amountPaise }) =>
        `${translateCommon(`paymentModes.${key as PaymentMode}`)} ${formatRupees(amountPaise)}`,
    ),
  ];
  if (cancelledCount > 0) details.push(translate('summary.cancelled', { cancelledCount }));

  return {
    id: DAILY_SUMMARY_ID,
    title: translate('summary.title', { amount: formatRupees(total.amountPaise) }),
    body: details.join(' · '),
    triggerTimeMs: getSummaryTimeMs(businessDate),
  };
}
