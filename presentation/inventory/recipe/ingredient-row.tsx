import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type RecipeFormValues, recipeLineSchema } from '@/core/inventory/inventory-schemas';
import { calculateValuePaise, SUBUNITS } from '@/core/inventory/quantity';
import type { StockLevel } from '@/core/inventory/stock-levels';
import { formatRupees } from '@/core/money/format-money';
import { Button, FormTextField, IconButton, useTheme } from '@/presentation/theme';

interface IngredientRowProps {
  name: `recipes.${number}.lines.${number}`;
  /** Undefined when another phone deleted the stock item while the form was open. */
  level: StockLevel | undefined;
  onRemove: () => void;
}

export function IngredientRow({ name, level, onRemove }: IngredientRowProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('inventory');
  const { control, setValue, formState } = useFormContext<RecipeFormValues>();
  const line = useWatch({ control, name });
  const quantityMilli = recipeLineSchema.safeParse(line).data?.quantityMilli ?? 0;
  const label = level?.name ?? t('missing.title');
  const unit = level?.unit ?? 'pc';
  const subunit = SUBUNITS[unit];
  const unitLabel = t(`units.${(line?.isInSubunit && subunit) || unit}`);
  const averageCostPaise = level?.averageCostPaise ?? null;
  const cost = formatRupees(calculateValuePaise(quantityMilli, averageCostPaise));

  function toggleUnit(): void {
    setValue(`${name}.isInSubunit`, !line.isInSubunit, {
      shouldDirty: true,
      shouldValidate: formState.isSubmitted,
    });
  }

  return (
    <View style={tw`flex-row items-start pb-2 pl-3 pt-3`}>
      <FormTextField
        control={control}
        name={`${name}.quantity`}
        label={label}
        hint={averageCostPaise === null ? t('noCost') : t('recipe.lineCost', { cost })}
        placeholder="0"
        keyboardType="decimal-pad"
        suffix={subunit ? undefined : unitLabel}
        trailing={
          subunit && (
            <Button
              variant="text"
              size="small"
              icon="chevrons-up-down"
              label={unitLabel}
              aria-label={t('recipe.changeUnit', { name: label, unit: unitLabel })}
              onPress={toggleUnit}
            />
          )
        }
        style={tw`flex-1`}
      />
      <View style={tw`pt-1`}>
        <IconButton
          icon="x"
          color="muted"
          label={t('recipe.removeIngredient', { name: label })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}
