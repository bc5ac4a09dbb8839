import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StockStatus } from '@/core/inventory/stock-levels';
import { StatusLabel } from '@/presentation/theme';

export const STATUS_COLORS = { normal: 'text', low: 'warning', negative: 'error' } as const;

/** Renders nothing for normal stock. */
export function StockStatusLabel({ status }: { status: StockStatus }): ReactElement | null {
  const { t } = useTranslation('inventory');
  if (status === 'normal') return null;
  return <StatusLabel tone={STATUS_COLORS[status]} label={t(`status.${status}`)} />;
}
