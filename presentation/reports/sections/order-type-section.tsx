import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderType } from '@/core/orders/order-tables';
import { getPercent } from '@/core/reports/sales-figures';
import { useTheme } from '@/presentation/theme';

import { RingChart } from '../charts/ring-chart';
import { openFigureBills } from '../open-figure-bills';
import { useReportLabels } from '../use-report-labels';
import { LegendRow } from './legend-row';
import { ReportSection, type SectionProps } from './report-section';

export function OrderTypeSection({ report: { range, total, orderTypes } }: SectionProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['reports', 'common']);
  const { formatBillCount } = useReportLabels();

  return (
    <ReportSection title={t('sections.orderTypes')}>
      <View style={tw`flex-row items-center gap-5`}>
        <RingChart percent={getPercent(orderTypes[0]?.amountPaise ?? 0, total.amountPaise)} />
        <View style={tw`flex-1`}>
          {orderTypes.map(({ key, count, amountPaise }, index) => {
            const name = t(`common:orderTypes.${key as OrderType}`);
            return (
              <LegendRow
                key={key}
                label={`${name} · ${formatBillCount(count)}`}
                amountPaise={amountPaise}
                isRemainder={index > 0}
                onPress={() => openFigureBills(name, range, 'orderType', key)}
              />
            );
          })}
        </View>
      </View>
    </ReportSection>
  );
}
