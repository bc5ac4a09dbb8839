import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemChange, PlannedItem } from '@/core/menu/import/plan-import';
import { formatItemPrice } from '@/core/menu/item-price';
import { formatRupees } from '@/core/money/format-money';
import { StatusLabel, Text, useTheme } from '@/presentation/theme';

export function PlannedItemRow({ item: { fields, stored, changes } }: { item: PlannedItem }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['menuImport', 'menu']);
  const translations = [fields.names.ta, fields.names.hi].filter(Boolean).join(' · ');
  const variations = fields.variations
    .map(({ names, pricePaise }) => `${names.en} ${formatRupees(pricePaise)}`)
    .join(' · ');

  function describeChange(change: ItemChange): string {
    return t(`changes.${change}`, {
      price: stored && formatItemPrice(stored.item),
      category: stored?.category?.names.en ?? t('menu:category.missing'),
    });
  }

  return (
    <View style={tw`min-h-14 justify-center gap-0.5 px-4 py-2`}>
      <View style={tw`flex-row justify-between gap-3`}>
        <Text style={tw`shrink`}>{fields.names.en}</Text>
        {fields.pricePaise !== null && (
          <Text weight="semibold" isNumeric>
            {formatRupees(fields.pricePaise)}
          </Text>
        )}
      </View>
      {translations !== '' && (
        <Text variant="secondary" color="muted">
          {translations}
        </Text>
      )}
      {variations !== '' && (
        <Text variant="secondary" weight="semibold" isNumeric>
          {variations}
        </Text>
      )}
      {changes.length > 0 && (
        <View style={tw`flex-row flex-wrap gap-1 py-0.5`}>
          {changes.map((change) => (
            <StatusLabel key={change} tone="info" label={describeChange(change)} style={tw`max-w-full`} />
          ))}
        </View>
      )}
    </View>
  );
}
