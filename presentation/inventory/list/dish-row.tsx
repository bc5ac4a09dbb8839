import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateMargin, type Dish } from '@/core/inventory/dishes';
import { getLocalizedName } from '@/core/locale/language';
import { formatRupees } from '@/core/money/format-money';
import { useLanguage } from '@/presentation/i18n';
import { Icon, ListRow, StatusLabel } from '@/presentation/theme';

import { formatMarginPercent, getMarginTone } from '../margin-format';

export function DishRow({ dish, onPress }: { dish: Dish; onPress?: () => void }): ReactElement {
  const { t } = useTranslation('inventory');
  const name = getLocalizedName(dish.names, useLanguage());
  const margin = calculateMargin(dish);
  if (!margin) {
    return (
      <ListRow
        label={name}
        description={t('recipe.add')}
        trailing={<Icon name="plus" color="primary" />}
        onPress={onPress}
      />
    );
  }

  const amounts = t('dishes.amounts', {
    cost: formatRupees(margin.foodCostPaise),
    price: formatRupees(dish.netPricePaise),
  });
  return (
    <ListRow
      label={name}
      description={margin.hasUnknownCost ? `${amounts}\n${t('dishes.unknownCost')}` : amounts}
      trailing={<StatusLabel tone={getMarginTone(margin)} label={formatMarginPercent(margin)} />}
      onPress={onPress}
    />
  );
}
