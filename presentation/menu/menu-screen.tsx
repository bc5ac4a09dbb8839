import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listActiveMenu } from '@/core/menu/menu-queries';
import type { Category } from '@/core/menu/menu-tables';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useAreaLock, useAreaUnlock } from '@/presentation/pin';
import { EmptyState, Fab, IconButton, Screen, useDisclosure } from '@/presentation/theme';

import { CategorySheet } from './category-sheet';
import { CategoryActionsSheet } from './list/category-actions-sheet';
import { MenuBrowser } from './list/menu-browser';
import { MenuOptionsSheet } from './list/menu-options-sheet';
import { useListFilter } from './list/use-list-filter';
import { useOpenMenuEditor } from './use-open-menu-editor';

/** Anyone can browse the menu and mark stock. Each way into editing asks for the PIN if the menu is locked. */
export function MenuScreen(): ReactElement {
  const { t } = useTranslation(['menu', 'menuImport', 'common']);
  const menu = useLiveQuery(listActiveMenu);
  const requestUnlock = useAreaUnlock('menu');
  const openEditor = useOpenMenuEditor();
  const categorySheet = useDisclosure();
  const optionsSheet = useDisclosure();
  const actionsSheet = useDisclosure();
  const [editedCategory, setEditedCategory] = useState<Category>();
  const filter = useListFilter(menu);
  const isEmpty = menu.categories.length === 0 && menu.items.length === 0;

  useAreaLock('menu', () => {
    categorySheet.close();
    actionsSheet.close();
  });

  async function openCategorySheet(openSheet: () => void, category?: Category): Promise<void> {
    if (!(await requestUnlock())) return;
    setEditedCategory(category);
    openSheet();
  }

  return (
    <>
      <Screen
        isTab
        title={t('common:tabs.menu')}
        subtitle={isEmpty ? undefined : t('common:counts.items', { count: menu.items.length })}
        actions={
          <>
            {menu.categories.length > 1 && (
              <IconButton
                icon="arrow-up-down"
                label={t('reorder.categories')}
                onPress={() => openEditor('/menu-reorder')}
              />
            )}
            <IconButton icon="ellipsis-vertical" label={t('options')} onPress={optionsSheet.open} />
          </>
        }
        isScrollable={isEmpty}
        isPadded={false}
        fab={
          !isEmpty && (
            <Fab
              label={t('item.add')}
              onPress={() =>
                openEditor({ pathname: '/menu-item/new', params: { categoryId: filter.categoryId } })
              }
            />
          )
        }
      >
        {isEmpty ? (
          <EmptyState
            icon="utensils"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              icon: 'plus',
              label: t('category.add'),
              onPress: () => openCategorySheet(categorySheet.open),
            }}
            secondaryAction={{
              icon: 'clipboard-paste',
              label: t('menuImport:paste.title'),
              onPress: () => openEditor('/menu-import/paste'),
            }}
          />
        ) : (
          <MenuBrowser
            menu={menu}
            filter={filter}
            onAddCategory={() => openCategorySheet(categorySheet.open)}
            onOpenCategoryActions={(category) => openCategorySheet(actionsSheet.open, category)}
          />
        )}
      </Screen>
      <MenuOptionsSheet sheet={optionsSheet} />
      <CategorySheet
        sheet={categorySheet}
        category={editedCategory}
        onSaved={editedCategory ? undefined : filter.selectCategory}
      />
      {editedCategory && (
        <CategoryActionsSheet
          isOpen={actionsSheet.isOpen}
          onClose={actionsSheet.close}
          category={editedCategory}
          onRename={categorySheet.open}
        />
      )}
    </>
  );
}
