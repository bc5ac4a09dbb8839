import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findBillDateRange } from '@/core/reports/export-source';
import { exportSales } from '@/core/reports/sales-export/export-sales';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useAreaUnlock } from '@/presentation/pin';
import { Button } from '@/presentation/theme';

import { ExportProgressSheet } from './export/export-progress-sheet';
import { useExport } from './export/use-export';

/** Exports every bill, behind the same PIN as Reports. Renders nothing without bills. */
export function ExportAllButton(): ReactElement | null {
  const { t } = useTranslation('reports');
  const range = useLiveQuery(findBillDateRange, 'businessDate');
  const requestUnlock = useAreaUnlock('reports');
  const control = useExport();
  if (!range) return null;

  const exportAllBills = async (): Promise<void> => {
    if (await requestUnlock()) control.startExport(range, exportSales);
  };

  return (
    <>
      <Button
        label={t('export.allBills')}
        icon="file-spreadsheet"
        variant="outline"
        onPress={exportAllBills}
      />
      <ExportProgressSheet control={control} />
    </>
  );
}
