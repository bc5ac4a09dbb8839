import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLocalizedName } from '@/core/locale/language';
import { MEAL_TIMES } from '@/core/meal-times/meal-time-tables';
import { formatItemPrice } from '@/core/menu/item-price';
import type { MenuItem } from '@/core/menu/menu-tables';
import { useLanguage } from '@/presentation/i18n';
import {
  GroupedRow,
  type GroupPosition,
  StatusLabel,
  Switch,
  Text,
  Touchable,
  useTheme,
} from '@/presentation/theme';

interface ItemRowProps extends GroupPosition {
  item: MenuItem;
  /** Shown in search results, which have no category headers. */
  categoryName?: string;
  onPress: (itemId: string) => void;
  onChangeInStock: (itemId: string, isInStock: boolean) => void;
}

export const ItemRow = memo(function ItemRow({
  item,
  categoryName,
  onPress,
  onChangeInStock,
  ...position
}: ItemRowProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['menu', 'common']);
  const language = useLanguage();
  const name = getLocalizedName(item.names, language);
  const price = formatItemPrice(item);
  const mealTimes = item.mealTimes.length < MEAL_TIMES.length ? item.mealTimes : [];
  const details = [
    categoryName,
    item.variations.map(({ names }) => getLocalizedName(names, language)).join(' / '),
    mealTimes.map((mealTime) => t(`common:mealTimes.${mealTime}`)).join(', '),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <GroupedRow {...position} style={tw`flex-row items-center pr-4`}>
      <Touchable
        aria-label={`${name}, ${price}`}
        onPress={() => onPress(item.id)}
        style={tw`min-h-16 flex-1 justify-center py-2 pl-4 pr-3`}
      >
        <Text color={item.isInStock ? 'text' : 'muted'}>{name}</Text>
        <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
          <Text variant="secondary" weight="semibold" color={item.isInStock ? 'primary' : 'muted'} isNumeric>
            {price}
          </Text>
          {!item.isInStock && <StatusLabel tone="warning" label={t('outOfStock')} style={tw`shrink`} />}
          {item.isInStock && details !== '' && (
            <Text variant="secondary" color="muted" numberOfLines={1} style={tw`max-w-full`}>
              {details}
            </Text>
          )}
        </View>
      </Touchable>
      <Switch
        label={t('inStockSwitch', { name })}
        value={item.isInStock}
        onChange={(isInStock) => onChangeInStock(item.id, isInStock)}
      />
    </GroupedRow>
  );
});
