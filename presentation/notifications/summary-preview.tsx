import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createDailySummary, getSummaryTimeMs } from '@/core/notifications/daily-summary';
import { getCurrentBusinessDate } from '@/core/outlet/outlet';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useDateFormat, useLanguage } from '@/presentation/i18n';
import { Card, Icon, Text, useTheme } from '@/presentation/theme';

/** The notification as it reads with today's bills so far. */
export function SummaryPreview(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('notifications');
  const { formatTime } = useDateFormat();
  const today = getCurrentBusinessDate(useAccountContext());
  const summary = useLiveQuery(createDailySummary, today, useLanguage());
  // A no-break space keeps each payment mode on the line of its amount.
  const body = summary?.body.replace(/ ₹/g, '\u00a0₹');

  return (
    <Card variant="outlined" style={tw`flex-row gap-3`}>
      <View style={tw`h-10 w-10 items-center justify-center rounded-full bg-primary`}>
        <Icon name="receipt-indian-rupee" color="on-primary" />
      </View>
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="label" color="muted">
          {`${t('preview.label')} · ${formatTime(getSummaryTimeMs(today))}`}
        </Text>
        <Text weight="semibold">{summary?.title ?? t('preview.emptyTitle')}</Text>
        <Text variant="secondary" color="muted">
          {body ?? t('preview.emptyMessage')}
        </Text>
      </View>
    </Card>
  );
}
