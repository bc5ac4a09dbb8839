import type { ReactElement } from 'react';

import { listActiveCategories } from '@/core/menu/menu-queries';
import { getOutlet } from '@/core/outlet/outlet';
import { useLiveQuery } from '@/presentation/database/use-live-query';

import { ItemForm } from './item-form/item-form';
import { createNewItemValues } from './item-form/item-form-values';

export function NewItemScreen({ categoryId, name }: { categoryId?: string; name?: string }): ReactElement {
  const categories = useLiveQuery(listActiveCategories);
  const { defaultGstRate } = useLiveQuery(getOutlet);
  const category = categories.find(({ id }) => id === categoryId) ?? categories[0];
  return (
    <ItemForm
      initialValues={createNewItemValues({
        name,
        categoryId: category?.id ?? '',
        gstRate: String(defaultGstRate),
      })}
    />
  );
}
