import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getLocalizedName } from '@/core/locale/language';
import { formatItemPrice } from '@/core/menu/item-price';
import type { MenuItem } from '@/core/menu/menu-tables';
import { sumBy } from '@/core/money/arithmetic';
import { getTranslator } from '@/locales';
import { useLanguage } from '@/presentation/i18n';
import { Icon, PulsingCount, Text, Touchable, useTheme } from '@/presentation/theme';

import { useCart } from './cart-store';

interface ItemTileProps {
  item: MenuItem;
  onAdd: (item: MenuItem) => void;
  onReduce: (item: MenuItem) => void;
}

export const ItemTile = memo(function ItemTile({ item, onAdd, onReduce }: ItemTileProps): ReactElement {
  const { tw } = useTheme();
  const language = useLanguage();
  // useTranslation copies the i18next instance for each component that mounts, and a grid mounts dozens.
  const t = getTranslator(language, 'ordering');
  const name = getLocalizedName(item.names, language);
  const quantity = useCart(({ order }) =>
    sumBy(order?.lines ?? [], (line) => (line.itemId === item.id ? line.quantity : 0)),
  );
  const priceText = item.isInStock ? formatItemPrice(item) : t('outOfStock');

  return (
    <View style={tw`flex-1 p-1`}>
      <Touchable
        aria-label={`${name}, ${priceText}`}
        onPress={() => onAdd(item)}
        style={tw.style(
          'min-h-20 grow justify-between rounded-2xl border py-2 pl-3 pr-1.5',
          quantity > 0 ? 'border-primary bg-selected' : 'border-card bg-card',
          !item.isInStock && quantity === 0 && 'border-dashed border-border bg-background',
        )}
      >
        <Text weight="semibold" color={item.isInStock ? 'text' : 'muted'} numberOfLines={3}>
          {name}
        </Text>
        <View style={tw.style('flex-row flex-wrap items-center', quantity > 0 && 'pr-9.5')}>
          <Text variant="secondary" color="muted" isNumeric style={tw`shrink py-0.5`}>
            {priceText}
          </Text>
          {quantity > 0 && (
            <PulsingCount
              count={quantity}
              variant="secondary"
              color="on-primary"
              containerStyle={tw`ml-auto min-h-6 min-w-6 justify-center rounded-full bg-primary px-1`}
            />
          )}
        </View>
      </Touchable>
      {quantity > 0 && (
        <Touchable
          aria-label={t('removeOne', { name, quantity })}
          onPress={() => onReduce(item)}
          style={tw`absolute bottom-1 right-0 h-12 w-12 items-center justify-end pb-2`}
        >
          <Icon name="circle-minus" size={26} color="primary" />
        </Touchable>
      )}
    </View>
  );
});
