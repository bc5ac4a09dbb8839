import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Dish } from '@/core/inventory/dishes';
import { Button, useTheme } from '@/presentation/theme';

import { Figure } from '../figure';
import { summarizeMargins } from '../margin-format';

/** Docked, so that the figures stay in view above the keyboard. */
export function RecipeFooter({ dishes, onSave }: { dishes: Dish[]; onSave: () => void }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['inventory', 'common']);
  const summary = summarizeMargins(dishes);
  return (
    <View style={tw`flex-row items-center gap-3`}>
      {summary && (
        <View style={tw`flex-1 flex-row flex-wrap gap-x-3`}>
          <Figure testID="food-cost" label={t('recipe.foodCost')} value={summary.cost} />
          <Figure
            testID="margin"
            label={t('recipe.margin')}
            value={summary.margin}
            color={summary.hasLoss ? 'error' : 'text'}
          />
        </View>
      )}
      <Button label={t('common:actions.save')} onPress={onSave} style={summary ? tw`min-w-24` : tw`flex-1`} />
    </View>
  );
}
