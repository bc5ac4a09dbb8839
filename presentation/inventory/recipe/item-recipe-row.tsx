import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listItemDishes } from '@/core/inventory/dishes';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { ListGroup, ListRow } from '@/presentation/theme';

import { openRecipe } from '../inventory-routes';
import { summarizeMargins } from '../margin-format';

/** A saved menu item's food cost and margin. It opens the recipe. */
export function ItemRecipeRow({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation('inventory');
  const summary = summarizeMargins(useLiveQuery(listItemDishes, itemId));
  return (
    <ListGroup>
      <ListRow
        icon="chef-hat"
        label={t(summary ? 'recipe.title' : 'recipe.add')}
        description={
          summary ? t('recipe.summary', { cost: summary.cost, margin: summary.margin }) : t('recipe.addHint')
        }
        onPress={() => openRecipe({ itemId, variationId: null })}
      />
    </ListGroup>
  );
}
