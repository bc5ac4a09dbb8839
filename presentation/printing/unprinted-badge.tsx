import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countFailedJobs } from '@/core/printing/unprinted-jobs';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { StatusLabel } from '@/presentation/theme';

/** Renders nothing while no job has failed. */
export function UnprintedBadge(): ReactElement | null {
  const { t } = useTranslation('printing');
  const failedJobCount = useLiveQuery(countFailedJobs);
  if (failedJobCount === 0) return null;
  return (
    <StatusLabel
      label={t('unprinted.badge', { count: failedJobCount })}
      tone="error"
      icon="printer"
      onPress={() => router.push('/unprinted')}
    />
  );
}
