import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalizedName } from '@/core/locale/language';
import { archiveCategory, restoreCategory } from '@/core/menu/category-commands';
import type { Category } from '@/core/menu/menu-tables';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLanguage } from '@/presentation/i18n';
import { ActionSheet, showToast, useCommand } from '@/presentation/theme';

import { useDeleteCategory } from '../use-delete-from-menu';
import { useOpenMenuEditor } from '../use-open-menu-editor';

interface CategoryActionsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  category: Category;
  onRename: () => void;
}

export function CategoryActionsSheet({
  category,
  onRename,
  ...sheetProps
}: CategoryActionsSheetProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const context = useAccountContext();
  const openEditor = useOpenMenuEditor();
  const deleteCategory = useDeleteCategory();
  const name = getLocalizedName(category.names, useLanguage());

  const restore = useCommand((categoryId: string) => restoreCategory(context, categoryId));
  const archive = useCommand((categoryId: string) => {
    archiveCategory(context, categoryId);
    const action = { label: t('common:actions.undo'), onPress: () => restore.run(categoryId) };
    showToast(t('archive.archived', { name }), { action });
  });

  return (
    <ActionSheet
      {...sheetProps}
      title={name}
      actions={[
        {
          icon: 'plus',
          label: t('item.add'),
          onPress: () => openEditor(`/menu-item/new?categoryId=${category.id}`),
        },
        { icon: 'pencil', label: t('category.rename'), onPress: onRename },
        {
          icon: 'arrow-up-down',
          label: t('reorder.items'),
          onPress: () => openEditor(`/menu-reorder?categoryId=${category.id}`),
        },
        {
          icon: 'archive',
          label: t('category.archive'),
          description: t('archive.hint'),
          onPress: () => archive.run(category.id),
        },
        {
          icon: 'trash-2',
          label: t('category.delete'),
          isDestructive: true,
          onPress: () => deleteCategory(category),
        },
      ]}
    />
  );
}
