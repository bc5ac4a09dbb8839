import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Dish, listDishesUsing } from '@/core/inventory/dishes';
import type { StockLevel } from '@/core/inventory/stock-levels';
import { getLocalizedName } from '@/core/locale/language';
import { sumBy } from '@/core/money/arithmetic';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useLanguage } from '@/presentation/i18n';
import { BottomSheet, ListGroup, ListRow, runAfterSheetsClose, useDisclosure } from '@/presentation/theme';

import { openRecipe } from '../inventory-routes';
import { useStockFormat } from '../use-stock-format';

/** Renders nothing when no recipe uses the stock item. */
export function UsedInRow({ level }: { level: StockLevel }): ReactElement | null {
  const { t } = useTranslation('inventory');
  const { formatPortion } = useStockFormat();
  const language = useLanguage();
  const sheet = useDisclosure();
  const dishes = useLiveQuery(listDishesUsing, level.id);
  if (dishes.length === 0) return null;

  function getPortionMilli({ ingredients }: Dish): number {
    return sumBy(ingredients, ({ stockLevel, quantityMilli }) =>
      stockLevel.id === level.id ? quantityMilli : 0,
    );
  }

  const label = t('detail.usedIn', { count: dishes.length });
  return (
    <>
      <ListGroup>
        <ListRow icon="chef-hat" label={label} onPress={sheet.open} />
      </ListGroup>
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        subtitle={level.name}
        isPadded={false}
      >
        {dishes.map((dish) => (
          <ListRow
            key={`${dish.itemId}:${dish.variationId}`}
            label={getLocalizedName(dish.names, language)}
            value={formatPortion(getPortionMilli(dish), level.unit)}
            onPress={() => {
              sheet.close();
              runAfterSheetsClose(() => openRecipe(dish));
            }}
          />
        ))}
      </BottomSheet>
    </>
  );
}
