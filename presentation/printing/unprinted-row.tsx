import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countFailedJobs } from '@/core/printing/unprinted-jobs';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { ListGroup, ListRow } from '@/presentation/theme';

/** Renders nothing while no job has failed. */
export function UnprintedRow(): ReactElement | null {
  const { t } = useTranslation('printing');
  const failedJobCount = useLiveQuery(countFailedJobs);
  if (failedJobCount === 0) return null;
  return (
    <ListGroup>
      <ListRow
        icon="list-restart"
        label={t('unprinted.title')}
        value={String(failedJobCount)}
        onPress={() => router.navigate('/unprinted')}
      />
    </ListGroup>
  );
}
