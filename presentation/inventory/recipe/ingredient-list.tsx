import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RecipeFormValues } from '@/core/inventory/inventory-schemas';
import type { StockLevel } from '@/core/inventory/stock-levels';
import { Banner, Button, EmptyState, ListGroup, OptionSheet, useDisclosure } from '@/presentation/theme';

import { openNewStockItem } from '../inventory-routes';
import { useStockFormat } from '../use-stock-format';
import { IngredientRow } from './ingredient-row';
import { createEmptyLine } from './recipe-form-values';

interface IngredientListProps {
  /** 0 for the item's recipe. */
  recipeIndex: number;
  levelsById: Map<string, StockLevel>;
}

export function IngredientList({ recipeIndex, levelsById }: IngredientListProps): ReactElement {
  const { t } = useTranslation('inventory');
  const { formatUnitCost } = useStockFormat();
  const picker = useDisclosure();
  const { control, getValues } = useFormContext<RecipeFormValues>();
  const { fields, append, remove, replace } = useFieldArray({
    control,
    name: `recipes.${recipeIndex}.lines`,
  });
  const unusedLevels = [...levelsById.values()].filter(
    ({ id }) => !fields.some((line) => line.stockItemId === id),
  );
  const commonLines = recipeIndex > 0 ? getValues('recipes.0.lines') : [];
  const newItemAction = { label: t('item.new'), onPress: openNewStockItem };
  const addAction = { label: t('recipe.addIngredient'), onPress: picker.open };
  const primaryAction = unusedLevels.length > 0 ? addAction : newItemAction;

  function addLine(stockItemId: string): void {
    const level = levelsById.get(stockItemId);
    // The picker is still closing, so the new field cannot take the focus.
    if (level) append(createEmptyLine(level), { shouldFocus: false });
  }

  return (
    <>
      {fields.length === 0 && commonLines.length > 0 && (
        <Banner
          message={t('recipe.usesCommon')}
          action={{ label: t('recipe.copyCommon'), onPress: () => replace(commonLines) }}
        />
      )}
      {fields.length === 0 && commonLines.length === 0 ? (
        <EmptyState
          icon="chef-hat"
          title={t('recipe.emptyTitle')}
          message={t(levelsById.size > 0 ? 'recipe.emptyMessage' : 'recipe.noStockMessage')}
          action={{ ...primaryAction, icon: 'plus' }}
        />
      ) : (
        <>
          {fields.length > 0 && (
            <ListGroup>
              {fields.map(({ id, stockItemId }, lineIndex) => (
                <IngredientRow
                  key={id}
                  name={`recipes.${recipeIndex}.lines.${lineIndex}`}
                  level={levelsById.get(stockItemId)}
                  onRemove={() => remove(lineIndex)}
                />
              ))}
            </ListGroup>
          )}
          <View>
            <Button {...primaryAction} variant="secondary" size="small" icon="plus" />
            {unusedLevels.length > 0 && <Button {...newItemAction} variant="text" size="small" />}
          </View>
        </>
      )}
      <OptionSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        title={addAction.label}
        options={unusedLevels.map(({ id, name, averageCostPaise, unit }) => ({
          value: id,
          label: name,
          description: formatUnitCost(averageCostPaise, unit),
        }))}
        onChange={addLine}
      />
    </>
  );
}
