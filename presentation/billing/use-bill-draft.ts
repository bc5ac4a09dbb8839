import { useMemo } from 'react';

import { type BillDraft, createBillDraft } from '@/core/billing/bill-draft';
import type { OpenOrder } from '@/core/orders/order-tables';
import { getOutlet } from '@/core/outlet/outlet';
import { useLiveQuery } from '@/presentation/database/use-live-query';

export function useBillDraft(order: OpenOrder): BillDraft {
  const outlet = useLiveQuery(getOutlet);
  return useMemo(() => createBillDraft(outlet, order), [outlet, order]);
}
