import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MEAL_TIMES, type MealTime } from '@/core/meal-times/meal-time-tables';
import type { ItemFormValues } from '@/core/menu/menu-schemas';
import { useTranslateError } from '@/presentation/i18n';
import { Chip, ChipRow, FieldMessage, Text, useTheme } from '@/presentation/theme';

export function MealTimesField(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['menu', 'common']);
  const translateError = useTranslateError();
  const { control } = useFormContext<ItemFormValues>();
  const { field, fieldState } = useController({ control, name: 'mealTimes' });

  function toggleMealTime(toggled: MealTime): void {
    field.onChange(
      MEAL_TIMES.filter((mealTime) => field.value.includes(mealTime) !== (mealTime === toggled)),
    );
  }

  return (
    <View>
      <Text variant="secondary" weight="semibold" color="muted" style={tw`px-1`}>
        {t('item.mealTimes')}
      </Text>
      <ChipRow isWrapped>
        {MEAL_TIMES.map((mealTime) => {
          const isSelected = field.value.includes(mealTime);
          return (
            <Chip
              key={mealTime}
              icon={isSelected ? 'check' : undefined}
              label={t(`common:mealTimes.${mealTime}`)}
              isSelected={isSelected}
              onPress={() => toggleMealTime(mealTime)}
            />
          );
        })}
      </ChipRow>
      <FieldMessage error={translateError(fieldState.error?.message)} />
    </View>
  );
}
