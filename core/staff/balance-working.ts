import type { TFunction } from 'i18next';

import { formatRupees } from '@/core/money/format-money';

import type { MonthRegister } from './month-register';
import { MONEY_KINDS } from './staff-tables';

interface WorkingLine {
  label: string;
  formula?: string;
  amountPaise: number;
}

/** The signed amounts that add up to the balance of `register`, for the screen and the statement. */
export function listWorkingLines(register: MonthRegister, t: TFunction<'staff'>): WorkingLine[] {
  const formula = t('working.formula', {
    salary: formatRupees(register.salaryPaise),
    dayCount: register.dayCount,
    count: register.paidHalfDayCount / 2,
  });
  return [
    { label: t('working.carriedForward'), amountPaise: register.carriedForwardPaise },
    { label: t('working.earned'), formula, amountPaise: register.earnedPaise },
    ...MONEY_KINDS.map((kind) => ({ label: t(`working.${kind}`), amountPaise: -register[`${kind}Paise`] })),
  ];
}

/** Says who owes whom, so that the amount beside it needs no sign. */
export function getBalanceLabel(balancePaise: number, t: TFunction<'staff'>): string {
  return t(balancePaise < 0 ? 'balance.overpaid' : 'balance.due');
}
