import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listOpenOrders } from '@/core/orders/order-queries';
import type { IsoDate } from '@/core/time/india-time';
import { HistoryNotice } from '@/presentation/backup';
import { useBusinessDate } from '@/presentation/database/use-business-date';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { Banner } from '@/presentation/theme';

/** What would make the count of `date` misleading. */
export function CountNotices({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation('cash');
  const isToday = date === useBusinessDate();
  const openOrderCount = useLiveQuery(listOpenOrders).length;
  return (
    <>
      <HistoryNotice />
      {!isToday && <Banner message={t('count.pastDay')} />}
      {isToday && openOrderCount > 0 && (
        <Banner tone="warning" message={t('count.openOrders', { count: openOrderCount })} />
      )}
    </>
  );
}
