import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalizedName } from '@/core/locale/language';
import type { MenuItem } from '@/core/menu/menu-tables';
import { findLineToReduce } from '@/core/orders/edit-lines';
import { useServices } from '@/presentation/database/services-context';
import { useLanguage } from '@/presentation/i18n';
import { playLightHaptic, showToast, useTheme, VirtualList, type VirtualListRef } from '@/presentation/theme';

import { useCartStore } from './cart-store';
import { ItemTile } from './item-tile';
import { useLineCommands } from './use-line-commands';
import { VariationSheet } from './variation-sheet';

const REPEAT_TAP_INTERVAL_MS = 500;

interface ItemGridProps {
  items: readonly MenuItem[];
  columnCount: number;
  /** The grid returns to its top when this changes. */
  filterKey: string;
}

export function ItemGrid({ items, columnCount, filterKey }: ItemGridProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('ordering');
  const language = useLanguage();
  const store = useCartStore();
  const { addOne, changeQuantity } = useLineCommands();
  const [variationItem, setVariationItem] = useState<MenuItem | null>(null);
  const { clock } = useServices();
  const lastAdd = useRef({ itemId: '', timeMs: 0 });
  const listRef = useRef<VirtualListRef<MenuItem>>(null);

  useEffect(() => listRef.current?.scrollToTop(), [filterKey]);

  const handleAdd = useCallback(
    (item: MenuItem) => {
      if (!item.isInStock)
        showToast(t('itemOutOfStock', { name: getLocalizedName(item.names, language) }), { tone: 'warning' });
      else if (item.pricePaise === null) setVariationItem(item);
      else {
        lastAdd.current = { itemId: item.id, timeMs: clock.getMonotonicTimeMs() };
        void addOne(item.id, null);
      }
    },
    [addOne, clock, language, t],
  );

  const handleReduce = useCallback(
    (item: MenuItem) => {
      // The minus button appears under the finger, so a quick repeat of the tap that added the item adds another.
      const { itemId, timeMs } = lastAdd.current;
      if (itemId === item.id && clock.getMonotonicTimeMs() - timeMs < REPEAT_TAP_INTERVAL_MS)
        return handleAdd(item);

      const { order } = store.getState();
      const line = order && findLineToReduce(order, item.id);
      playLightHaptic();
      if (line) void changeQuantity(line, line.quantity - 1);
    },
    [changeQuantity, clock, handleAdd, store],
  );

  return (
    <>
      <VirtualList
        ref={listRef}
        data={items}
        numColumns={columnCount}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <ItemTile item={item} onAdd={handleAdd} onReduce={handleReduce} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // An opaque page lets the renderer draw all tiles in one layer.
        contentContainerStyle={tw`bg-background px-3 pb-3`}
      />
      <VariationSheet item={variationItem} onSelect={addOne} onClose={() => setVariationItem(null)} />
    </>
  );
}
