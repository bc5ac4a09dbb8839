import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getStockStatus, getStockValuePaise, type StockLevel } from '@/core/inventory/stock-levels';
import { formatRupees } from '@/core/money/format-money';
import { Text, Touchable, useTheme } from '@/presentation/theme';

import { openStockItem } from '../inventory-routes';
import { STATUS_COLORS, StockStatusLabel } from '../stock-status-label';
import { useStockFormat } from '../use-stock-format';

export function StockRow({ level }: { level: StockLevel }): ReactElement {
  const { tw } = useTheme();
  const { formatStock, formatUnitCost } = useStockFormat();
  const status = getStockStatus(level);
  return (
    <Touchable
      onPress={() => openStockItem(level.id)}
      style={tw`min-h-16 flex-row items-center gap-3 px-4 py-2.5`}
    >
      <View style={tw`flex-1`}>
        <Text>{level.name}</Text>
        <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
          <Text variant="secondary" color="muted">
            {formatUnitCost(level.averageCostPaise, level.unit)}
          </Text>
          <StockStatusLabel status={status} />
        </View>
      </View>
      <View style={tw`max-w-[50%] items-end`}>
        <Text weight="semibold" align="right" color={STATUS_COLORS[status]}>
          {formatStock(level.quantityMilli, level.unit)}
        </Text>
        <Text variant="secondary" color="muted" isNumeric>
          {formatRupees(getStockValuePaise(level))}
        </Text>
      </View>
    </Touchable>
  );
}
