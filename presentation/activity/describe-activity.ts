import type { TFunction } from 'i18next';

import type { Activity, OrderReference } from '@/core/activity/activity-tables';
import type { PaymentMode } from '@/core/billing/bill-tables';
import { getLocalizedName, type Language } from '@/core/locale/language';
import { formatRupees } from '@/core/money/format-money';

type Translate = TFunction<['activity', 'common']>;

function describeOrder({ tableLabel, tokenNumber }: OrderReference, t: Translate): string | null {
  if (tableLabel !== null) return t('table', { label: tableLabel });
  return tokenNumber === null ? null : t('token', { number: tokenNumber });
}

function describeModes(modes: PaymentMode[], t: Translate): string {
  return modes.map((mode) => t(`common:paymentModes.${mode}`)).join(' + ');
}

function listDetails(activity: Activity, t: Translate, language: Language): (string | null)[] {
  switch (activity.kind) {
    case 'discount':
      return [describeOrder(activity.order, t), activity.percent === null ? null : `${activity.percent}%`];
    case 'lineReduction':
      return [
        describeOrder(activity.order, t),
        `${activity.quantity} × ${getLocalizedName(activity.names, language)}`,
      ];
    case 'orderVoid':
      return [describeOrder(activity.order, t)];
    case 'billCancellation':
      return [activity.billNumber, activity.reason];
    case 'paymentCorrection':
      return [
        activity.billNumber,
        t('modeChange', {
          previousModes: describeModes(activity.previousModes, t),
          modes: describeModes(activity.modes, t),
        }),
      ];
    case 'priceChange':
      return [
        getLocalizedName(activity.names, language),
        t('previousValue', { value: formatRupees(activity.previousPricePaise) }),
      ];
    case 'cashPaidOut':
    case 'cashInRemoval':
    case 'cashOutRemoval':
      return [activity.note];
    case 'openingCashChange':
      return [t('previousValue', { value: formatRupees(activity.previousAmountPaise) })];
    case 'deviceSignOut':
      return [activity.deviceName];
    case 'upiIdChange':
    case 'gstinChange':
      return [
        activity.value,
        activity.previousValue && t('previousValue', { value: activity.previousValue }),
      ];
    case 'backOfficeLock':
    case 'backOfficeUnlock':
    case 'pinChange':
      return [];
    case 'pinReset':
      return [t('resetByCode')];
  }
}

/** The line under an entry's title, such as "Table T4 · 10%". */
export function describeActivity(activity: Activity, t: Translate, language: Language): string {
  return listDetails(activity, t, language).filter(Boolean).join(' · ');
}

export function findActivityAmountPaise(activity: Activity): number | null {
  if (activity.kind === 'priceChange') return activity.pricePaise;
  return 'amountPaise' in activity ? activity.amountPaise : null;
}
