import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listDishesUsing } from '@/core/inventory/dishes';
import { deleteStockItem } from '@/core/inventory/stock-items';
import type { StockLevel } from '@/core/inventory/stock-levels';
import { useAccountContext } from '@/presentation/database/account-context';
import {
  OptionsButton,
  showToast,
  useCommand,
  useConfirm,
  useDisclosure,
  useGoBack,
} from '@/presentation/theme';

import { EditStockItemSheet } from './edit-stock-item-sheet';

export function StockItemActions({ level }: { level: StockLevel }): ReactElement {
  const { t } = useTranslation(['inventory', 'common']);
  const context = useAccountContext();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const editSheet = useDisclosure();
  const { id, name } = level;

  const remove = useCommand(async () => {
    const count = listDishesUsing(context.database, id).length;
    const isConfirmed = await confirm({
      title: t('item.deleteTitle', { name }),
      message: count > 0 ? t('item.deleteUsed', { count }) : t('item.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteStockItem(context, id);
    showToast(t('item.deleted', { name }));
    goBack();
  });

  return (
    <>
      <OptionsButton
        title={name}
        actions={[
          { icon: 'pencil', label: t('item.edit'), onPress: editSheet.open },
          { icon: 'trash-2', label: t('item.delete'), isDestructive: true, onPress: remove.run },
        ]}
      />
      <EditStockItemSheet sheet={editSheet} item={level} />
    </>
  );
}
