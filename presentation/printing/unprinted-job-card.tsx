import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PrintJob } from '@/core/printing/print-tables';
import { getIndiaDate } from '@/core/time/india-time';
import { useDateFormat } from '@/presentation/i18n';
import { Button, Card, Icon, StatusLabel, Text, useTheme } from '@/presentation/theme';

import { useJobSummary } from './use-job-summary';

interface UnprintedJobCardProps {
  job: PrintJob;
  onRetry(): void;
  onDiscard(): void;
}

export function UnprintedJobCard({ job, onRetry, onDiscard }: UnprintedJobCardProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['printing', 'common']);
  const { formatRelativeDate, formatTime } = useDateFormat();
  const { icon, title, detail } = useJobSummary(job.content);
  const isFailed = job.status === 'failed';
  return (
    <Card aria-label={title} style={tw`mt-3 gap-3`}>
      <View style={tw`flex-row gap-3`}>
        <View style={tw`h-10 w-10 items-center justify-center rounded-lg bg-surface`}>
          <Icon name={icon} color="text" />
        </View>
        <View style={tw`flex-1 gap-0.5`}>
          <Text weight="semibold">{title}</Text>
          {detail ? (
            <Text variant="secondary" numberOfLines={3}>
              {detail}
            </Text>
          ) : null}
          <Text variant="secondary" color="muted">
            {`${formatRelativeDate(getIndiaDate(job.createdAt))}, ${formatTime(job.createdAt)}`}
          </Text>
          {!isFailed && (
            <StatusLabel label={t('printing')} tone="info" icon="printer" style={tw`mt-1 self-start`} />
          )}
        </View>
      </View>
      {isFailed && (
        <View style={tw`flex-row gap-2`}>
          <Button
            label={t('common:actions.discard')}
            variant="outline"
            size="small"
            style={tw`grow`}
            onPress={onDiscard}
          />
          <Button
            label={t('common:actions.retry')}
            variant="secondary"
            size="small"
            style={tw`shrink grow`}
            onPress={onRetry}
          />
        </View>
      )}
    </Card>
  );
}
