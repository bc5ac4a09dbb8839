import type { OutletSnapshot } from '@/core/billing/bill-tables';
import { LANGUAGES } from '@/core/locale/language';
import { getTranslator } from '@/locales';

import type { ReceiptDocument } from './receipt-document';
import {
  createCenteredRow,
  createDocument,
  createOutletRows,
  createTotalRow,
  DIVIDER,
  formatReceiptTime,
} from './receipt-rows';

export function createTestPage(outlet: OutletSnapshot, createdAt: number): ReceiptDocument {
  const t = getTranslator(outlet.printLanguage, 'receipt');
  return createDocument(outlet.printLanguage, [
    ...createOutletRows(outlet),
    DIVIDER,
    createCenteredRow(t('testPage.title'), 'large'),
    createCenteredRow(formatReceiptTime(createdAt)),
    DIVIDER,
    { type: 'ruler' },
    createCenteredRow(t('testPage.rulerHint')),
    DIVIDER,
    ...LANGUAGES.map((language) => createCenteredRow(getTranslator(language, 'receipt')('testPage.sample'))),
    DIVIDER,
    createTotalRow(t('total'), 1234_50),
  ]);
}
