import { useTranslation } from 'react-i18next';

import type { OpenOrder } from '@/core/orders/order-tables';
import { formatSeats } from '@/core/orders/table-status';

export type TitledOrder = Pick<OpenOrder, 'orderType' | 'tableLabel' | 'seats'> & {
  tokenNumber?: number | null;
};

export interface OrderTitle {
  /** "T5", "Parcel" or "Eat here" */
  title: string;
  /** "Seats 1-2" or "Token 7" */
  detail: string | undefined;
  /** "T5 · Seats 1-2" */
  fullTitle: string;
}

/** Names an order, a bill or a KOT by where it is served. */
export function useOrderTitle(): (order: TitledOrder) => OrderTitle {
  const { t } = useTranslation('ordering');
  return ({ orderType, tableLabel, seats, tokenNumber }) => {
    const title = tableLabel ?? t(`counterTypes.${orderType}`);
    const tokenText = tokenNumber ? t('token', { tokenNumber }) : undefined;
    const detail =
      seats.length > 0 ? t('seats', { count: seats.length, seats: formatSeats(seats) }) : tokenText;
    return { title, detail, fullTitle: detail ? `${title} · ${detail}` : title };
  };
}
