import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { getPeriodRange } from '@/core/reports/report-period';
import { HistoryNotice } from '@/presentation/backup';
import { useBusinessDate } from '@/presentation/database/use-business-date';
import { useDateFormat } from '@/presentation/i18n';
import { PinGate } from '@/presentation/pin';
import { DateRangeSheet, Screen, useDisclosure, useIsWide, useTheme } from '@/presentation/theme';

import { ExportButton } from './export/export-button';
import { PeriodChips } from './period-chips';
import { ReportContent } from './report-content';
import { selectReportPeriod, useReportPeriod } from './report-period-store';

export function ReportsScreen(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['reports', 'common']);
  const { formatDateRange } = useDateFormat();
  const isWide = useIsWide();
  const rangeSheet = useDisclosure();
  const today = useBusinessDate();
  const period = useReportPeriod();
  const range = getPeriodRange(period, today);

  return (
    <PinGate area="reports" isTab>
      <Screen
        isTab
        title={t('common:tabs.reports')}
        subtitle={formatDateRange(range)}
        actions={<ExportButton range={range} />}
        isScrollable={false}
        isPadded={false}
        isFullWidth={isWide}
      >
        <View style={tw`px-4`}>
          <PeriodChips onPickDates={rangeSheet.open} />
        </View>
        <ScrollView contentContainerStyle={tw`grow gap-4 px-4 pb-6 pt-1`}>
          <HistoryNotice />
          <ReportContent
            key={`${range.startDate}:${range.endDate}`}
            period={period}
            range={range}
            onPickDates={rangeSheet.open}
          />
        </ScrollView>
        <DateRangeSheet
          isOpen={rangeSheet.isOpen}
          onClose={rangeSheet.close}
          title={t('periods.customTitle')}
          value={period.preset === 'custom' ? range : null}
          maxDate={today}
          onChange={(customRange) => selectReportPeriod({ preset: 'custom', range: customRange })}
        />
      </Screen>
    </PinGate>
  );
}
