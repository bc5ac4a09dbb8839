import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PERIOD_PRESETS } from '@/core/reports/report-period';
import { Chip, ChipRow } from '@/presentation/theme';

import { selectReportPeriod, useReportPeriod } from './report-period-store';

export function PeriodChips({ onPickDates }: { onPickDates: () => void }): ReactElement {
  const { t } = useTranslation('reports');
  const period = useReportPeriod();
  return (
    <ChipRow>
      {PERIOD_PRESETS.map((preset) => (
        <Chip
          key={preset}
          label={t(`periods.${preset}`)}
          isSelected={period.preset === preset}
          onPress={() => selectReportPeriod({ preset })}
        />
      ))}
      <Chip
        icon="calendar"
        label={t('periods.custom')}
        isSelected={period.preset === 'custom'}
        onPress={onPickDates}
      />
    </ChipRow>
  );
}
