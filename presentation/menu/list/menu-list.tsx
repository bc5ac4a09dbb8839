import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalizedName } from '@/core/locale/language';
import { setMenuItemInStock } from '@/core/menu/item-commands';
import type { Category } from '@/core/menu/menu-tables';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLanguage } from '@/presentation/i18n';
import {
  FAB_CLEARANCE,
  GroupedRow,
  IconButton,
  ListRow,
  useCommand,
  VirtualList,
  type VirtualListRef,
} from '@/presentation/theme';

import { SectionHeader } from '../section-header';
import { useOpenMenuEditor } from '../use-open-menu-editor';
import { ItemRow } from './item-row';
import type { MenuRow } from './menu-rows';

interface MenuListProps {
  rows: MenuRow[];
  /** The list returns to its top when this changes. */
  filterKey: string;
  onOpenCategoryActions: (category: Category) => void;
}

export function MenuList({ rows, filterKey, onOpenCategoryActions }: MenuListProps): ReactElement {
  const { t } = useTranslation('menu');
  const language = useLanguage();
  const context = useAccountContext();
  const openEditor = useOpenMenuEditor();
  const openItem = useCallback((itemId: string) => openEditor(`/menu-item/${itemId}`), [openEditor]);
  const setInStock = useCommand(
    (itemId: string, isInStock: boolean) => setMenuItemInStock(context, itemId, isInStock),
    { isRepeatable: true },
  );

  const listRef = useRef<VirtualListRef<MenuRow>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function renderRow({ item: row }: { item: MenuRow }): ReactElement {
    if (row.type === 'item') {
      return (
        <ItemRow
          item={row.item}
          {...row.position}
          categoryName={row.category && getLocalizedName(row.category.names, language)}
          onPress={openItem}
          onChangeInStock={setInStock.run}
        />
      );
    }
    if (row.type === 'firstItemPrompt') {
      return (
        <GroupedRow isFirst isLast>
          <ListRow
            icon="plus"
            label={t('category.addFirstItem')}
            onPress={() => openEditor(`/menu-item/new?categoryId=${row.category.id}`)}
          />
        </GroupedRow>
      );
    }
    const { category, items } = row.section;
    const name = category ? getLocalizedName(category.names, language) : t('category.missing');
    return (
      <SectionHeader
        title={name}
        count={items.length}
        trailing={
          category && (
            <IconButton
              icon="ellipsis"
              color="muted"
              label={t('category.options', { name })}
              onPress={() => onOpenCategoryActions(category)}
            />
          )
        }
      />
    );
  }

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: FAB_CLEARANCE }}
    />
  );
}
