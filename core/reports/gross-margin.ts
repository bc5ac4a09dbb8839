import type { SalesMeasures } from '@/core/sales/sales-tables';

import { getPercent } from './sales-figures';

interface GrossMargin {
  /** Without GST, and only of the lines that had a recipe. */
  costedSalesPaise: number;
  foodCostPaise: number;
  marginPaise: number;
  marginPercent: number;
  /** The part of all sales, without GST, that had a recipe. */
  recipeSharePercent: number;
}

/** Null when nothing that was sold had a recipe. Sales without one are left out, as their cost is unknown. */
export function getGrossMargin({
  taxablePaise,
  costedTaxablePaise,
  foodCostPaise,
}: SalesMeasures): GrossMargin | null {
  if (costedTaxablePaise === 0 && foodCostPaise === 0) return null;
  const marginPaise = costedTaxablePaise - foodCostPaise;
  return {
    costedSalesPaise: costedTaxablePaise,
    foodCostPaise,
    marginPaise,
    marginPercent: getPercent(marginPaise, costedTaxablePaise),
    recipeSharePercent: getPercent(costedTaxablePaise, taxablePaise),
  };
}
