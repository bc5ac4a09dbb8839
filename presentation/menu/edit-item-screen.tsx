import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findMenuItem, listActiveCategories } from '@/core/menu/menu-queries';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { MissingRecordScreen } from '@/presentation/theme';

import { ItemForm } from './item-form/item-form';
import { createStoredItemValues } from './item-form/item-form-values';

export function EditItemScreen({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation('menu');
  const { database } = useAccountContext();
  const categories = useLiveQuery(listActiveCategories);
  // Read once, so that neither a pull nor the item's deletion replaces the form while it is on screen.
  const [item] = useState(() => findMenuItem(database, itemId));

  if (!item) {
    return (
      <MissingRecordScreen
        screenTitle={t('item.edit')}
        title={t('item.missingTitle')}
        message={t('item.missingMessage')}
      />
    );
  }
  const hasCategory = categories.some(({ id }) => id === item.categoryId);
  return <ItemForm item={item} initialValues={createStoredItemValues(item, hasCategory)} />;
}
