import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLocalizedName } from '@/core/locale/language';
import { translateName } from '@/core/menu/dictionary/translate-name';
import type { ItemFormValues } from '@/core/menu/menu-schemas';
import { useLanguage } from '@/presentation/i18n';
import { Button, Chip, ChipRow, FormMoneyField, useTheme } from '@/presentation/theme';

import { createNamesFormValues } from '../name-fields';
import { VariationRow } from './variation-row';

const VARIATION_PRESETS = [
  ['Half', 'Full'],
  ['Small', 'Large'],
];

function createVariationValues(label: string, price = ''): ItemFormValues['variations'][number] {
  return { names: createNamesFormValues(translateName(label)), price };
}

/** One price, or a price for each variation. A typed price carries over between the two. */
export function PriceFields({ priceHint }: { priceHint?: string }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('menu');
  const language = useLanguage();
  const { control, getValues, setValue, clearErrors } = useFormContext<ItemFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'variations' });

  function startVariations(labels: string[]): void {
    const price = getValues('price');
    setValue('price', '', { shouldDirty: true });
    clearErrors('price');
    append(
      labels.map((label, index) => createVariationValues(label, index === labels.length - 1 ? price : '')),
      { focusName: labels[0] ? 'variations.0.price' : 'variations.0.names.en' },
    );
  }

  function removeVariation(index: number): void {
    if (fields.length === 1) setValue('price', getValues('variations.0.price'), { shouldDirty: true });
    remove(index);
  }

  if (fields.length > 0) {
    return (
      <View style={tw`gap-2`}>
        {fields.map((field, index) => (
          <VariationRow key={field.id} index={index} onRemove={() => removeVariation(index)} />
        ))}
        <Button
          variant="text"
          size="small"
          icon="plus"
          label={t('variations.add')}
          onPress={() =>
            append(createVariationValues(''), { focusName: `variations.${fields.length}.names.en` })
          }
          style={tw`self-start`}
        />
      </View>
    );
  }
  return (
    <View style={tw`-mb-1 gap-1`}>
      <FormMoneyField control={control} name="price" label={t('item.price')} hint={priceHint} />
      <ChipRow isWrapped>
        {VARIATION_PRESETS.map((labels) => (
          <Chip
            key={labels.join()}
            icon="plus"
            label={labels.map((label) => getLocalizedName(translateName(label), language)).join(' / ')}
            onPress={() => startVariations(labels)}
          />
        ))}
        <Chip icon="plus" label={t('variations.custom')} onPress={() => startVariations(['', ''])} />
      </ChipRow>
    </View>
  );
}
