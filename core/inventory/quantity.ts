import { formatCount } from '@/core/money/format-money';

import type { StockUnit } from './inventory-tables';

export const MILLI_PER_UNIT = 1000;
export const MAX_QUANTITY_MILLI = 9_999_999_999;

/** The unit that is one thousandth of the key. */
export const SUBUNITS: Partial<Record<StockUnit, StockUnit>> = { kg: 'g', l: 'ml' };

/** "1,250.5" or "−0.06": up to three decimals, without trailing zeros. */
export function formatQuantity(quantityMilli: number): string {
  const absoluteMilli = Math.abs(quantityMilli);
  const fraction = `.${String(absoluteMilli % MILLI_PER_UNIT).padStart(3, '0')}`.replace(/\.?0*$/, '');
  return `${quantityMilli < 0 ? '−' : ''}${formatCount(Math.floor(absoluteMilli / MILLI_PER_UNIT))}${fraction}`;
}

/** Unrounded. An unknown cost counts as zero. */
export function calculateValuePaise(quantityMilli: number, unitCostPaise: number | null): number {
  return (quantityMilli * (unitCostPaise ?? 0)) / MILLI_PER_UNIT;
}

export function assertQuantityMilli(quantityMilli: number, minimum: number): void {
  if (!Number.isInteger(quantityMilli) || quantityMilli < minimum || quantityMilli > MAX_QUANTITY_MILLI) {
    throw new RangeError(
      `quantityMilli must be an integer from ${minimum} to ${MAX_QUANTITY_MILLI}, got ${quantityMilli}`,
    );
  }
}
