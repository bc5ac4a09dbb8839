import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalizedName } from '@/core/locale/language';
import { restoreCategory } from '@/core/menu/category-commands';
import { restoreMenuItem } from '@/core/menu/item-commands';
import { formatItemPrice } from '@/core/menu/item-price';
import { listArchivedMenu } from '@/core/menu/menu-queries';
import type { Category, MenuItem } from '@/core/menu/menu-tables';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useLanguage } from '@/presentation/i18n';
import {
  EmptyState,
  getGroupPosition,
  GroupedRow,
  GUTTER,
  IconButton,
  ListRow,
  Screen,
  showToast,
  useCommand,
  useTheme,
  VirtualList,
} from '@/presentation/theme';

import { useDeleteCategory, useDeleteMenuItem } from './use-delete-from-menu';

function ArchivedRow({ record }: { record: Category | MenuItem }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('menu');
  const context = useAccountContext();
  const deleteCategory = useDeleteCategory();
  const deleteItem = useDeleteMenuItem();
  const name = getLocalizedName(record.names, useLanguage());
  const isItem = 'categoryId' in record;
  const restore = useCommand((id: string) => {
    (isItem ? restoreMenuItem : restoreCategory)(context, id);
    showToast(t('archive.restored', { name }), { tone: 'success' });
  });

  return (
    <ListRow
      label={name}
      description={isItem ? formatItemPrice(record) : t('archive.wholeCategory')}
      style={tw`gap-0 pr-1`}
      trailing={
        <>
          <IconButton
            icon="archive-restore"
            variant="tonal"
            label={t('archive.restore', { name })}
            onPress={() => restore.run(record.id)}
          />
          <IconButton
            icon="trash-2"
            color="error"
            label={t('deletion.button', { name })}
            onPress={() => (isItem ? deleteItem(record) : deleteCategory(record))}
          />
        </>
      }
    />
  );
}

export function ArchiveScreen(): ReactElement {
  const { t } = useTranslation('menu');
  const { categories, items } = useLiveQuery(listArchivedMenu);
  const records = [...categories, ...items];
  const isEmpty = records.length === 0;
  return (
    <Screen
      title={t('archive.title')}
      subtitle={isEmpty ? undefined : t('archive.subtitle')}
      isScrollable={false}
      isPadded={false}
    >
      {isEmpty ? (
        <EmptyState icon="archive" title={t('archive.emptyTitle')} message={t('archive.emptyMessage')} />
      ) : (
        <VirtualList
          data={records}
          keyExtractor={({ id }) => id}
          contentContainerStyle={{ paddingVertical: GUTTER / 2 }}
          renderItem={({ item, index }) => (
            <GroupedRow {...getGroupPosition(index, records.length)}>
              <ArchivedRow record={item} />
            </GroupedRow>
          )}
        />
      )}
    </Screen>
  );
}
