import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ReorderableList, {
  type ReorderableListReorderEvent,
  reorderItems,
} from 'react-native-reorderable-list';

import { getLocalizedName } from '@/core/locale/language';
import { formatItemPrice } from '@/core/menu/item-price';
import { listActiveMenu } from '@/core/menu/menu-queries';
import { reorderCategories, reorderMenuItems } from '@/core/menu/reorder-menu';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useLanguage } from '@/presentation/i18n';
import { EmptyState, getGroupPosition, Screen, useCommand, useTheme } from '@/presentation/theme';

import { ReorderRow } from './reorder-row';

/** Orders the items of `categoryId`, or the categories when it is omitted. Each move is saved at once. */
export function ReorderScreen({ categoryId }: { categoryId?: string }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['menu', 'common']);
  const language = useLanguage();
  const context = useAccountContext();
  const { categories, items } = useLiveQuery(listActiveMenu);
  const listItems = (id: string): typeof items => items.filter((item) => item.categoryId === id);

  const rows = categoryId
    ? listItems(categoryId).map((item) => ({
        id: item.id,
        names: item.names,
        description: formatItemPrice(item),
      }))
    : categories.map(({ id, names }) => ({
        id,
        names,
        description: t('common:counts.items', { count: listItems(id).length }),
      }));

  const reorder = useCommand(
    ({ from, to }: ReorderableListReorderEvent) => {
      const ids = reorderItems(rows, from, to).map(({ id }) => id);
      (categoryId ? reorderMenuItems : reorderCategories)(context, ids);
    },
    { isRepeatable: true },
  );

  return (
    <Screen
      title={t(categoryId ? 'reorder.items' : 'reorder.categories')}
      subtitle={rows.length > 0 ? t('reorder.hint') : undefined}
      isScrollable={false}
      isPadded={false}
    >
      {rows.length === 0 ? (
        <EmptyState
          icon="arrow-up-down"
          title={t('reorder.emptyTitle')}
          message={t('reorder.emptyMessage')}
        />
      ) : (
        <ReorderableList
          data={rows}
          keyExtractor={({ id }) => id}
          onReorder={reorder.run}
          shouldUpdateActiveItem
          contentContainerStyle={tw`py-2`}
          renderItem={({ item, index }) => (
            <ReorderRow
              name={getLocalizedName(item.names, language)}
              description={item.description}
              {...getGroupPosition(index, rows.length)}
              onMove={(offset) => reorder.run({ from: index, to: index + offset })}
            />
          )}
        />
      )}
    </Screen>
  );
}
