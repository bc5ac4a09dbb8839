import { useTranslation } from 'react-i18next';

import { getLocalizedName, type LocalizedName } from '@/core/locale/language';
import { deleteCategory } from '@/core/menu/category-commands';
import { deleteMenuItem } from '@/core/menu/item-commands';
import { listCategoryItems } from '@/core/menu/menu-queries';
import type { Category, MenuItem } from '@/core/menu/menu-tables';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLanguage } from '@/presentation/i18n';
import { showToast, useCommand, useConfirm } from '@/presentation/theme';

/** The returned function asks for confirmation, and resolves to whether the record was deleted. */
function useConfirmedDeletion(): (
  names: LocalizedName,
  message: string,
  execute: () => void,
) => Promise<boolean> {
  const { t } = useTranslation(['menu', 'common']);
  const language = useLanguage();
  const confirm = useConfirm();
  const command = useCommand((execute: () => void) => execute(), { isRepeatable: true });

  return async (names, message, execute) => {
    const name = getLocalizedName(names, language);
    const isConfirmed = await confirm({
      title: t('deletion.title', { name }),
      message,
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    const isDeleted = isConfirmed && (await command.run(execute));
    if (isDeleted) showToast(t('deletion.deleted', { name }));
    return isDeleted;
  };
}

export function useDeleteCategory(): (category: Category) => Promise<boolean> {
  const { t } = useTranslation('menu');
  const context = useAccountContext();
  const runDeletion = useConfirmedDeletion();
  return ({ id, names }) => {
    const count = listCategoryItems(context.database, id).length;
    const message = count > 0 ? t('deletion.categoryMessage', { count }) : t('deletion.message');
    return runDeletion(names, message, () => deleteCategory(context, id));
  };
}

export function useDeleteMenuItem(): (item: MenuItem) => Promise<boolean> {
  const { t } = useTranslation('menu');
  const context = useAccountContext();
  const runDeletion = useConfirmedDeletion();
  return ({ id, names }) => runDeletion(names, t('deletion.message'), () => deleteMenuItem(context, id));
}
