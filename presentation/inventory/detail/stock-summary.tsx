import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getStockStatus, getStockValuePaise, type StockLevel } from '@/core/inventory/stock-levels';
import { formatRupees } from '@/core/money/format-money';
import { HistoryNotice } from '@/presentation/backup';
import { Banner, Button, Card, Divider, Text, useDisclosure, useTheme } from '@/presentation/theme';

import { Figure } from '../figure';
import { STATUS_COLORS, StockStatusLabel } from '../stock-status-label';
import { useStockFormat } from '../use-stock-format';
import { AdjustmentSheet } from './adjustment-sheet';
import { UsedInRow } from './used-in-row';

export function StockSummary({ level }: { level: StockLevel }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('inventory');
  const { formatStock, formatUnitCost } = useStockFormat();
  const wastageSheet = useDisclosure();
  const countSheet = useDisclosure();
  const { quantityMilli, averageCostPaise, lowStockMilli, unit } = level;
  const status = getStockStatus(level);

  return (
    <View style={tw`gap-3 px-4 pt-1`}>
      <HistoryNotice />
      <Card style={tw`gap-3`}>
        <View>
          <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
            <Text variant="secondary" color="muted">
              {t('detail.inStock')}
            </Text>
            <StockStatusLabel status={status} />
          </View>
          <Text testID="stock-quantity" variant="display" color={STATUS_COLORS[status]}>
            {formatStock(quantityMilli, unit)}
          </Text>
          {lowStockMilli !== null && (
            <Text variant="label" color="muted">
              {t('detail.lowLevel', { quantity: formatStock(lowStockMilli, unit) })}
            </Text>
          )}
        </View>
        <Divider />
        <View style={tw`flex-row flex-wrap gap-x-4 gap-y-2`}>
          <Figure
            testID="average-cost"
            label={t('detail.averageCost')}
            value={formatUnitCost(averageCostPaise, unit)}
          />
          <Figure label={t('detail.value')} value={formatRupees(getStockValuePaise(level))} />
        </View>
      </Card>
      {status === 'negative' && <Banner tone="error" message={t('detail.negativeHint')} />}
      <View style={tw`flex-row gap-2`}>
        <Button
          variant="secondary"
          size="small"
          icon="clipboard-check"
          label={t('count.action')}
          onPress={countSheet.open}
          style={tw`flex-1`}
        />
        <Button
          variant="secondary"
          size="small"
          icon="package-minus"
          label={t('wastage.action')}
          onPress={wastageSheet.open}
          style={tw`flex-1`}
        />
      </View>
      <UsedInRow level={level} />
      <AdjustmentSheet kind="count" sheet={countSheet} level={level} />
      <AdjustmentSheet kind="wastage" sheet={wastageSheet} level={level} />
    </View>
  );
}
