import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listRejectedRecords } from '@/core/sync/rejected-records';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useDateFormat } from '@/presentation/i18n';
import { Icon, ListGroup, ListRow } from '@/presentation/theme';

export function RejectedRecordList(): ReactElement | null {
  const { t } = useTranslation('backup');
  const { formatDateTime } = useDateFormat();
  const records = useLiveQuery(listRejectedRecords);
  if (records.length === 0) return null;

  return (
    <ListGroup title={t('rejected.title')} footer={t('rejected.footer')}>
      {records.map(({ key, kind, name = '', updatedAt, isTooLarge }) => (
        <ListRow
          key={key}
          leading={<Icon name="circle-alert" color="error" />}
          label={t(`rejected.${kind}`, { name })}
          description={`${t(isTooLarge ? 'rejected.tooLarge' : 'rejected.refused')} · ${formatDateTime(updatedAt)}`}
        />
      ))}
    </ListGroup>
  );
}
