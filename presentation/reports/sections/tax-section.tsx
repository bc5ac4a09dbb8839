import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTaxPaise } from '@/core/billing/calculate-bill';
import { sumBy } from '@/core/money/arithmetic';
import { formatRupees } from '@/core/money/format-money';
import { getStateTaxLabel } from '@/core/outlet/gst-states';
import { getOutlet } from '@/core/outlet/outlet';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { AmountRow, Divider } from '@/presentation/theme';

import { openFigureBills } from '../open-figure-bills';
import { FigureRow } from './figure-row';
import { ReportSection, type SectionProps } from './report-section';

/** Tax by rate, and the working from the taxable value to the sales. Absent when no bill was a tax invoice. */
export function TaxSection({ report: { range, total, gstRates } }: SectionProps): ReactElement | null {
  const { t } = useTranslation('reports');
  const { stateCode } = useLiveQuery(getOutlet);
  if (gstRates.length === 0) return null;

  const taxablePaise = sumBy(gstRates, (row) => row.taxablePaise);
  const workingRows: [string, number][] = [
    [t('tax.taxableValue'), taxablePaise],
    [t('tax.withoutGst'), total.taxablePaise - taxablePaise],
    ['CGST', total.cgstPaise],
    [getStateTaxLabel(stateCode), total.sgstPaise],
    ['IGST', total.igstPaise],
    [t('tax.roundOff'), total.amountPaise - total.taxablePaise - getTaxPaise(total)],
  ];

  return (
    <ReportSection title={t('sections.tax')}>
      <View>
        {gstRates.map((row) => (
          <FigureRow
            key={row.key}
            label={`GST ${row.key}%`}
            description={t('tax.onTaxable', { amount: formatRupees(row.taxablePaise) })}
            amountPaise={getTaxPaise(row)}
            onPress={() => openFigureBills(`GST ${row.key}%`, range, 'gstRate', row.key)}
          />
        ))}
        {gstRates.length > 1 && (
          <AmountRow label={t('tax.total')} amountPaise={getTaxPaise(total)} emphasis="strong" />
        )}
      </View>
      <Divider isDashed />
      <View>
        {workingRows
          .filter(([, amountPaise]) => amountPaise !== 0)
          .map(([label, amountPaise]) => (
            <AmountRow key={label} label={label} amountPaise={amountPaise} emphasis="muted" />
          ))}
        <AmountRow label={t('figures.sales')} amountPaise={total.amountPaise} emphasis="strong" />
      </View>
    </ReportSection>
  );
}
