import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listStockLevels } from '@/core/inventory/stock-levels';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { Fab, Screen, SegmentedControl, useTheme } from '@/presentation/theme';

import { openNewStockItem } from './inventory-routes';
import { DishList } from './list/dish-list';
import { StockList } from './list/stock-list';

type InventoryTab = 'stock' | 'dishes';

interface InventoryScreenProps {
  initialTab?: InventoryTab;
  startsWithLowStock?: boolean;
}

export function InventoryScreen({
  initialTab = 'stock',
  startsWithLowStock = false,
}: InventoryScreenProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('inventory');
  const [tab, setTab] = useState(initialTab);
  const levels = useLiveQuery(listStockLevels);

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      isPadded={false}
      fab={
        tab === 'stock' &&
        levels.length > 0 && <Fab icon="plus" label={t('item.add')} onPress={openNewStockItem} />
      }
    >
      <SegmentedControl<InventoryTab>
        label={t('title')}
        options={[
          { value: 'stock', label: t('tabs.stock') },
          { value: 'dishes', label: t('tabs.dishes') },
        ]}
        value={tab}
        onChange={setTab}
        style={tw`mx-4 mb-2`}
      />
      {tab === 'stock' ? <StockList levels={levels} startsWithLowStock={startsWithLowStock} /> : <DishList />}
    </Screen>
  );
}
