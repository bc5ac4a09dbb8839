import { MEAL_TIMES } from '@/core/meal-times/meal-time-tables';
import { translateName } from '@/core/menu/dictionary/translate-name';
import type { ItemFormValues } from '@/core/menu/menu-schemas';
import type { MenuItem } from '@/core/menu/menu-tables';
import { formatAmountInput } from '@/core/money/format-money';

import { createNamesFormValues } from '../name-fields';

export function createNewItemValues({
  name = '',
  ...fields
}: Pick<ItemFormValues, 'categoryId' | 'gstRate'> & {
  name?: string;
  mealTimes?: ItemFormValues['mealTimes'];
}): ItemFormValues {
  return {
    names: createNamesFormValues(translateName(name)),
    price: '',
    variations: [],
    hsnCode: '',
    mealTimes: [...MEAL_TIMES],
    isInStock: true,
    ...fields,
  };
}

export function createStoredItemValues(item: MenuItem, hasCategory: boolean): ItemFormValues {
  return {
    names: createNamesFormValues(item.names),
    categoryId: hasCategory ? item.categoryId : '',
    price: item.pricePaise === null ? '' : formatAmountInput(item.pricePaise),
    variations: item.variations.map(({ id, names, pricePaise }) => ({
      variationId: id,
      names: createNamesFormValues(names),
      price: formatAmountInput(pricePaise),
    })),
    gstRate: String(item.gstRate),
    hsnCode: item.hsnCode ?? '',
    mealTimes: item.mealTimes,
    isInStock: item.isInStock,
  };
}
