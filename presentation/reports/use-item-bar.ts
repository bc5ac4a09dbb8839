import { getLocalizedName } from '@/core/locale/language';
import { formatRupees } from '@/core/money/format-money';
import { roundToRupee } from '@/core/reports/sales-figures';
import type { SalesRow } from '@/core/sales/sales-queries';
import type { DateRange } from '@/core/time/india-time';
import { useLanguage } from '@/presentation/i18n';
import type { RankedBarRow } from '@/presentation/theme';

import type { ItemDimension } from './item-dimension-control';
import { openFigureBills } from './open-figure-bills';
import { useReportLabels } from './use-report-labels';

/** Returns a function that converts an item's or a category's totals to a bar that opens its bills. */
export function useItemBar(range: DateRange, dimension: ItemDimension): (row: SalesRow) => RankedBarRow {
  const language = useLanguage();
  const { formatSoldCount } = useReportLabels();
  return ({ key, names, count, amountPaise }) => {
    const label = names ? getLocalizedName(names, language) : '';
    return {
      key,
      label,
      caption: formatSoldCount(count),
      value: amountPaise,
      valueText: formatRupees(roundToRupee(amountPaise)),
      onPress: () => openFigureBills(label, range, dimension, key),
    };
  };
}
