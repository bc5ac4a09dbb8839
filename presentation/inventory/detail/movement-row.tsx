import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StockUnit } from '@/core/inventory/inventory-tables';
import { formatQuantity } from '@/core/inventory/quantity';
import type { HistoryMovement } from '@/core/inventory/stock-history';
import { getIndiaDate, getTimeMsAt } from '@/core/time/india-time';
import { useDateFormat } from '@/presentation/i18n';
import { type IconName, ListRow, Text, useTheme } from '@/presentation/theme';

import { useStockFormat } from '../use-stock-format';

interface MovementRowProps {
  movement: HistoryMovement;
  unit: StockUnit;
  onPress?: () => void;
}

const ICONS: Record<HistoryMovement['kind'], IconName> = {
  opening: 'package',
  purchase: 'shopping-basket',
  wastage: 'package-minus',
  count: 'clipboard-check',
  sale: 'receipt-text',
  return: 'undo-2',
};

export function MovementRow({ movement, unit, onPress }: MovementRowProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('inventory');
  const { formatTime } = useDateFormat();
  const { formatStock, formatUnitCost } = useStockFormat();
  const { kind, occurredAt, unitCostPaise, note, changeMilli, balanceMilli } = movement;
  const isBackdated = occurredAt === getTimeMsAt(getIndiaDate(occurredAt), 0);
  const time = formatTime(occurredAt);
  const details = [
    kind === 'sale' ? t('history.until', { time }) : !isBackdated && time,
    unitCostPaise !== undefined && formatUnitCost(unitCostPaise, unit),
    note,
  ];

  return (
    <ListRow
      icon={ICONS[kind]}
      label={t(`movements.${kind}`)}
      description={details.filter(Boolean).join(' · ')}
      onPress={onPress}
      trailing={
        <View style={tw`max-w-[42%] items-end`}>
          <Text weight="semibold" align="right" color={changeMilli > 0 ? 'success' : 'text'}>
            {`${changeMilli > 0 ? '+' : ''}${formatStock(changeMilli, unit)}`}
          </Text>
          <Text variant="label" align="right" color={balanceMilli < 0 ? 'error' : 'muted'}>
            {t('history.balance', { quantity: formatQuantity(balanceMilli) })}
          </Text>
        </View>
      }
    />
  );
}
