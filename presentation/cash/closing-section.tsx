import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDifferencePaise } from '@/core/cash/cash-day';
import { type ClosingReport, getClosingReport } from '@/core/cash/cash-history';
import { formatRupees } from '@/core/money/format-money';
import type { DateRange } from '@/core/time/india-time';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useDateFormat } from '@/presentation/i18n';
import { ReportSection } from '@/presentation/reports/sections/report-section';
import { AmountRow, Button, Divider, Icon, Text, Touchable, useTheme } from '@/presentation/theme';

import { openClosing } from './cash-routes';
import { DifferenceLabel } from './difference-label';

const INITIAL_ROW_COUNT = 7;
const ROWS_PER_PAGE = 31;

function ClosingRow({ closing, hasChangedSinceClosing }: ClosingReport['rows'][number]): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('cash');
  const { formatDate } = useDateFormat();
  return (
    <Touchable
      onPress={() => openClosing(closing.businessDate)}
      style={tw`min-h-14 flex-row items-center gap-1 py-1.5`}
    >
      <View style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1`}>
        <View style={tw`shrink`}>
          <Text>{formatDate(closing.businessDate)}</Text>
          <Text variant="label" color="muted">
            {t(closing.earlierCounts.length > 0 ? 'report.recounted' : 'report.counted', {
              amount: formatRupees(closing.countedPaise),
            })}
          </Text>
          {hasChangedSinceClosing && (
            <Text variant="label" weight="semibold" color="warning">
              {t('changed.title')}
            </Text>
          )}
        </View>
        <DifferenceLabel differencePaise={getDifferencePaise(closing)} />
      </View>
      <Icon name="chevron-right" size={18} />
    </Touchable>
  );
}

/** The Reports section of the closings in `range`, newest first. */
export function ClosingSection({ range }: { range: DateRange }): ReactElement {
  const { t } = useTranslation('cash');
  const [limit, setLimit] = useState(INITIAL_ROW_COUNT);
  const { closingCount, shortPaise, overPaise, rows } = useLiveQuery(getClosingReport, range, limit);
  return (
    <ReportSection
      title={t('report.title')}
      action={{ label: t('title'), onPress: () => router.push('/cash') }}
    >
      {closingCount === 0 && (
        <Text variant="secondary" color="muted">
          {t('report.empty')}
        </Text>
      )}
      {closingCount > 1 && (
        <>
          <View>
            <AmountRow
              label={t('report.short')}
              amountPaise={shortPaise}
              color={shortPaise > 0 ? 'error' : 'text'}
            />
            <AmountRow label={t('report.over')} amountPaise={overPaise} />
          </View>
          <Divider />
        </>
      )}
      {rows.map((row) => (
        <ClosingRow key={row.closing.id} {...row} />
      ))}
      {closingCount > limit && (
        <Button
          size="small"
          variant="text"
          label={t('report.showMore')}
          onPress={() => setLimit(limit + ROWS_PER_PAGE)}
        />
      )}
    </ReportSection>
  );
}
