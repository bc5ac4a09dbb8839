import { useTranslation } from 'react-i18next';

import { findPairedPrinter } from '@/core/printing/print-settings';
import { useLiveQuery } from '@/presentation/database/use-live-query';

/** The paired printer's name, or "Not set up". */
export function usePrinterName(): string {
  const { t } = useTranslation('printing');
  return useLiveQuery(findPairedPrinter)?.name ?? t('notPaired');
}
