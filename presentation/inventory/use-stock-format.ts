import { useTranslation } from 'react-i18next';

import type { StockUnit } from '@/core/inventory/inventory-tables';
import { formatQuantity, MILLI_PER_UNIT, SUBUNITS } from '@/core/inventory/quantity';
import { formatCount, formatRupees } from '@/core/money/format-money';

interface StockFormat {
  /** "12.5 kg" */
  formatStock(quantityMilli: number, unit: StockUnit): string;
  /** Like `formatStock`, but "60 g" for less than a kilogram. */
  formatPortion(quantityMilli: number, unit: StockUnit): string;
  /** "₹55/kg". The cost of a gram or a millilitre would round to a few paise, so it is shown per kg or l. */
  formatUnitCost(unitCostPaise: number | null, unit: StockUnit): string;
}

const PRICING_UNITS: Partial<Record<StockUnit, StockUnit>> = { g: 'kg', ml: 'l' };

export function useStockFormat(): StockFormat {
  const { t } = useTranslation('inventory');

  function formatStock(quantityMilli: number, unit: StockUnit): string {
    return `${formatQuantity(quantityMilli)} ${t(`units.${unit}`)}`;
  }

  return {
    formatStock,
    formatPortion(quantityMilli, unit) {
      const subunit = SUBUNITS[unit];
      if (!subunit || quantityMilli >= MILLI_PER_UNIT) return formatStock(quantityMilli, unit);
      return `${formatCount(quantityMilli)} ${t(`units.${subunit}`)}`;
    },
    formatUnitCost(unitCostPaise, unit) {
      if (unitCostPaise === null) return t('noCost');
      const pricingUnit = PRICING_UNITS[unit];
      const pricePaise = pricingUnit ? unitCostPaise * MILLI_PER_UNIT : unitCostPaise;
      return `${formatRupees(pricePaise)}/${t(`units.${pricingUnit ?? unit}`)}`;
    },
  };
}
