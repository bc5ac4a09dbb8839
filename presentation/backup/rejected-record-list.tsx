import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listRejectedRecords } from '@/core/sync/rejected-records';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { Icon, ListGroup, ListRow } from '@/presentation/theme';

import { useSyncTimeFormat } from './use-sync-time-format';

export function RejectedRecordList(): ReactElement | null {
  const { t } = useTranslation('backup');
  const formatSyncTime = useSyncTimeFormat();
  const records = useLiveQuery(listRejectedRecords);
  if (records.length === 0) return null;

  return (
    <ListGroup title={t('rejected.title')} footer={t('rejected.footer')}>
      {records.map(({ key, kind, name = '', updatedAt, isTooLarge }) => (
        <ListRow
          key={key}
          leading={<Icon name="circle-alert" color="error" />}
          label={t(`rejected.${kind}`, { name })}
          description={`${t(isTooLarge ? 'rejected.tooLarge' : 'rejected.refused')} · ${formatSyncTime(updatedAt)}`}
        />
      ))}
    </ListGroup>
  );
}
