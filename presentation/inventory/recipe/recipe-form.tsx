import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { type FieldErrors, FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listItemDishes } from '@/core/inventory/dishes';
import {
  type RecipeFormOutput,
  recipeFormSchema,
  type RecipeFormValues,
} from '@/core/inventory/inventory-schemas';
import { saveRecipe } from '@/core/inventory/recipes';
import { indexStockLevels, listStockLevels } from '@/core/inventory/stock-levels';
import { getLocalizedName } from '@/core/locale/language';
import type { MenuItem } from '@/core/menu/menu-tables';
import { HistoryNotice } from '@/presentation/backup';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useLanguage } from '@/presentation/i18n';
import {
  Chip,
  ChipRow,
  ListGroup,
  Screen,
  showToast,
  useCommand,
  useDiscardGuard,
  useGoBack,
} from '@/presentation/theme';

import { IngredientList } from './ingredient-list';
import { RecipeFooter } from './recipe-footer';
import { parseIngredients } from './recipe-form-values';
import { DishRow } from '../list/dish-row';

interface RecipeFormProps {
  item: MenuItem;
  initialValues: RecipeFormValues;
  initialIndex: number;
}

export function RecipeForm({ item, initialValues, initialIndex }: RecipeFormProps): ReactElement {
  const { t } = useTranslation('inventory');
  const language = useLanguage();
  const context = useAccountContext();
  const goBack = useGoBack();
  const levelsById = indexStockLevels(useLiveQuery(listStockLevels));
  const storedDishes = useLiveQuery(listItemDishes, item.id);
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const form = useForm({ resolver: zodResolver(recipeFormSchema), defaultValues: initialValues });
  const recipes = useWatch({ control: form.control, name: 'recipes' });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  const dishes = storedDishes.flatMap((dish) => {
    const ownIndex = recipes.findIndex(({ variationId }) => variationId === dish.variationId);
    const recipeIndex = recipes[ownIndex]?.lines.length ? ownIndex : 0;
    if (selectedIndex !== ownIndex && selectedIndex !== recipeIndex) return [];
    return { ...dish, ingredients: parseIngredients(recipes[recipeIndex]?.lines ?? [], levelsById) };
  });
  const costedDishes = dishes.filter(({ ingredients }) => ingredients.length > 0);
  const canSave = form.formState.isDirty || recipes.some(({ lines }) => lines.length > 0);

  const save = useCommand((output: RecipeFormOutput) => {
    context.database.runTransaction(() => {
      output.recipes.forEach(({ variationId, lines }, index) => {
        // Writing an unchanged recipe could overwrite another phone's edit of it.
        const isChanged = JSON.stringify(recipes[index]) !== JSON.stringify(initialValues.recipes[index]);
        if (isChanged) saveRecipe(context, { itemId: item.id, variationId }, lines);
      });
    });
    showToast(t('recipe.saved'), { tone: 'success' });
    allowLeave();
    goBack();
  });

  function showInvalidRecipe(errors: FieldErrors<RecipeFormValues>): void {
    if (!errors.recipes?.[selectedIndex])
      setSelectedIndex(recipes.findIndex((_, index) => errors.recipes?.[index]));
  }

  const tabLabels = [
    t('recipe.common'),
    ...item.variations.map(({ names }) => getLocalizedName(names, language)),
  ];
  return (
    <FormProvider {...form}>
      <Screen
        title={getLocalizedName(item.names, language)}
        subtitle={t('recipe.subtitle')}
        footer={
          canSave && (
            <RecipeFooter dishes={costedDishes} onSave={form.handleSubmit(save.run, showInvalidRecipe)} />
          )
        }
      >
        <HistoryNotice />
        {item.variations.length > 0 && (
          <ChipRow>
            {tabLabels.map((label, index) => (
              <Chip
                key={index}
                label={label}
                isSelected={index === selectedIndex}
                onPress={() => setSelectedIndex(index)}
              />
            ))}
          </ChipRow>
        )}
        <IngredientList key={selectedIndex} recipeIndex={selectedIndex} levelsById={levelsById} />
        {costedDishes.length > 0 && (
          <ListGroup title={t('recipe.margin')} footer={t('dishes.marginHint')}>
            {costedDishes.map((dish) => (
              <DishRow key={dish.variationId} dish={dish} />
            ))}
          </ListGroup>
        )}
      </Screen>
    </FormProvider>
  );
}
