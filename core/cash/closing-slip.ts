import type { OutletSnapshot } from '@/core/billing/bill-tables';
import type { Language } from '@/core/locale/language';
import { formatAmount } from '@/core/money/format-money';
import type { ReceiptDocument } from '@/core/receipts/receipt-document';
import {
  createAmountRow,
  createCenteredRow,
  createDocument,
  createPairRow,
  createTextRow,
  DIVIDER,
  formatReceiptTime,
  type OptionalRow,
  STRONG_DIVIDER,
} from '@/core/receipts/receipt-rows';
import { getTranslator } from '@/locales';
import { formatDate } from '@/locales/format-dates';

import { getDifferenceKind, getDifferencePaise } from './cash-day';
import { getDenominationPaise } from './cash-schemas';
import type { CashFigures, CashMovementKind, DayClosing } from './cash-tables';

/** A divider, `title` and `rows`, or nothing when `rows` is empty. */
function createSection(title: string, rows: OptionalRow[]): OptionalRow[] {
  return rows.length === 0 ? [] : [DIVIDER, createTextRow(title, 'bold'), ...rows];
}

function createSalesRows(figures: CashFigures, language: Language): OptionalRow[] {
  const t = getTranslator(language, 'cash');
  const translateCommon = getTranslator(language, 'common');
  const { cancelledCount } = figures;
  return [
    createAmountRow(t('slip.sales', { count: figures.billCount }), figures.salesPaise, 'bold'),
    createAmountRow(translateCommon('paymentModes.cash'), figures.cashSalesPaise),
    createAmountRow(translateCommon('paymentModes.upi'), figures.upiSalesPaise),
    figures.cardSalesPaise > 0 &&
      createAmountRow(translateCommon('paymentModes.card'), figures.cardSalesPaise),
    cancelledCount > 0 &&
      createAmountRow(t('slip.cancelled', { count: cancelledCount }), figures.cancelledPaise),
  ];
}

function createDifferenceRow(differencePaise: number, language: Language, isLarge = false): OptionalRow {
  const label = getTranslator(language, 'cash')(`slip.${getDifferenceKind(differencePaise)}`);
  return createAmountRow(label, Math.abs(differencePaise), isLarge ? 'large' : 'regular');
}

function createDrawerRows(closing: DayClosing, language: Language): OptionalRow[] {
  const t = getTranslator(language, 'cash');
  const { figures } = closing;
  return [
    createAmountRow(t('figures.opening'), figures.openingPaise),
    createAmountRow(t('figures.cashSales'), figures.cashSalesPaise),
    createAmountRow(t('figures.paidIn'), figures.paidInPaise),
    createAmountRow(t('figures.paidOut'), -figures.paidOutPaise),
    DIVIDER,
    createAmountRow(t('figures.expected'), figures.expectedPaise, 'bold'),
    createAmountRow(t('figures.counted'), closing.countedPaise, 'bold'),
    STRONG_DIVIDER,
    createDifferenceRow(getDifferencePaise(closing), language, true),
    closing.note !== null && createTextRow(`${t('slip.note')}: ${closing.note}`),
  ];
}

function createDetailRows(closing: DayClosing, language: Language): OptionalRow[] {
  const t = getTranslator(language, 'cash');
  const createMovementSection = (kind: CashMovementKind): OptionalRow[] =>
    createSection(
      t(`figures.${kind}`),
      closing.movements
        .filter((movement) => movement.kind === kind)
        .map(({ note, amountPaise }) => createAmountRow(note ?? '', amountPaise)),
    );
  return [
    ...createMovementSection('paidIn'),
    ...createMovementSection('paidOut'),
    ...createSection(
      t('count.methods.denominations'),
      closing.denominations.map((denomination) =>
        createAmountRow(
          `${denomination.denominationPaise / 100} x ${denomination.count}`,
          getDenominationPaise(denomination),
        ),
      ),
    ),
    ...createSection(
      t('slip.earlierCounts'),
      closing.earlierCounts.flatMap(({ closedAt, countedPaise, expectedPaise }) => [
        createPairRow(formatReceiptTime(closedAt), formatAmount(countedPaise)),
        createDifferenceRow(countedPaise - expectedPaise, language),
      ]),
    ),
  ];
}

/** The slip of `closing` as it was counted, in the outlet's current print language. */
export function createClosingSlip(
  outlet: OutletSnapshot,
  closing: DayClosing,
  hasChangedSinceClosing: boolean,
): ReceiptDocument {
  const language = outlet.printLanguage;
  const t = getTranslator(language, 'cash');
  return createDocument(language, [
    createCenteredRow(outlet.name, 'huge'),
    createCenteredRow(`${t('slip.title')}: ${formatDate(closing.businessDate, language)}`, 'bold'),
    createCenteredRow(t('slip.countedAt', { time: formatReceiptTime(closing.closedAt) })),
    hasChangedSinceClosing && createCenteredRow(`(${t('changed.title')})`, 'bold'),
    DIVIDER,
    ...createSalesRows(closing.figures, language),
    DIVIDER,
    ...createDrawerRows(closing, language),
    ...createDetailRows(closing, language),
  ]);
}
