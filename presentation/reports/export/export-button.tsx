import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getOutlet } from '@/core/outlet/outlet';
import { exportGstReturn } from '@/core/reports/gst-return/export-gst-return';
import { exportSales } from '@/core/reports/sales-export/export-sales';
import type { DateRange } from '@/core/time/india-time';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useDateFormat } from '@/presentation/i18n';
import { ActionSheet, Button, useDisclosure, useTheme } from '@/presentation/theme';

import { ExportProgressSheet } from './export-progress-sheet';
import { GstPeriodSheet } from './gst-period-sheet';
import { useExport } from './use-export';

/** Offers the sales workbook of `range`, and the GST return of a month or a quarter. */
export function ExportButton({ range }: { range: DateRange }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['reports', 'common']);
  const { formatDateRange } = useDateFormat();
  const { gstScheme } = useLiveQuery(getOutlet);
  const optionSheet = useDisclosure();
  const periodSheet = useDisclosure();
  const control = useExport();

  return (
    <>
      <Button
        label={t('common:actions.export')}
        icon="share"
        variant="secondary"
        size="small"
        onPress={optionSheet.open}
        style={tw`mr-2`}
      />
      <ActionSheet
        isOpen={optionSheet.isOpen}
        onClose={optionSheet.close}
        title={t('export.title')}
        actions={[
          {
            icon: 'file-spreadsheet',
            label: t('export.sales.label'),
            description: t('export.sales.description', { range: formatDateRange(range) }),
            onPress: () => control.startExport(range, exportSales),
          },
          {
            icon: 'landmark',
            label: t('export.gst.label'),
            description: t(`export.gst.descriptions.${gstScheme ?? 'unregistered'}`),
            onPress: periodSheet.open,
          },
        ]}
      />
      <GstPeriodSheet
        sheet={periodSheet}
        onSelect={(period) => control.startExport(period, exportGstReturn)}
      />
      <ExportProgressSheet control={control} />
    </>
  );
}
