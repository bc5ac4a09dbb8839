import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openFigureBills } from '../open-figure-bills';
import { useReportLabels } from '../use-report-labels';
import { FigureRow } from './figure-row';
import { ReportSection, type SectionProps } from './report-section';

const MAX_REASON_COUNT = 5;

export function CancellationSection({ report: { range, cancellations } }: SectionProps): ReactElement | null {
  const { t } = useTranslation(['reports', 'common']);
  const { formatBillCount } = useReportLabels();
  if (cancellations.length === 0) return null;

  return (
    <ReportSection
      title={t('sections.cancellations')}
      action={{
        label: t('common:actions.seeAll'),
        onPress: () => openFigureBills(t('figures.cancelled'), range, 'cancelled'),
      }}
    >
      <View>
        {cancellations.slice(0, MAX_REASON_COUNT).map(({ reason, billCount, amountPaise }) => (
          <FigureRow
            key={reason}
            label={reason}
            description={formatBillCount(billCount)}
            amountPaise={amountPaise}
            onPress={() => openFigureBills(reason, range, 'cancellationReason', reason)}
          />
        ))}
      </View>
    </ReportSection>
  );
}
