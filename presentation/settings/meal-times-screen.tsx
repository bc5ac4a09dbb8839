import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  getMealScheduleInput,
  type MealSchedule,
  mealScheduleSchema,
  saveMealSchedule,
} from '@/core/meal-times/meal-schedule';
import { MEAL_TIMES } from '@/core/meal-times/meal-time-tables';
import { useAccountContext } from '@/presentation/database/account-context';
import {
  Button,
  Screen,
  showToast,
  Text,
  useCommand,
  useDiscardGuard,
  useGoBack,
} from '@/presentation/theme';

import { MealTimeCard } from './meal-time-card';
import { useLongFormSubmit } from './use-long-form-submit';
import { useRevalidation } from './use-revalidation';

export function MealTimesScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const goBack = useGoBack();
  const context = useAccountContext();
  const [defaultValues] = useState(() => getMealScheduleInput(context.database));
  const form = useForm({ resolver: zodResolver(mealScheduleSchema), defaultValues });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'windows' });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  useRevalidation(form);

  const save = useCommand((schedule: MealSchedule) => {
    saveMealSchedule(context, schedule);
    showToast(t('mealTimes.saved'), { tone: 'success' });
    allowLeave();
    goBack();
  });
  const submit = useLongFormSubmit(form, save.run);
  const windows = fields.map(({ id, mealTime }, index) => ({ id, mealTime, index }));

  return (
    <Screen
      title={t('mealTimes.title')}
      footer={<Button label={t('common:actions.save')} onPress={submit} />}
    >
      <Text variant="secondary" color="muted">
        {t('mealTimes.hint')}
      </Text>
      {MEAL_TIMES.map((mealTime) => (
        <MealTimeCard
          key={mealTime}
          control={form.control}
          mealTime={mealTime}
          windows={windows.filter((window) => window.mealTime === mealTime)}
          onAddWindow={() => append({ mealTime, startMinute: '', endMinute: '' })}
          onRemoveWindow={remove}
        />
      ))}
    </Screen>
  );
}
