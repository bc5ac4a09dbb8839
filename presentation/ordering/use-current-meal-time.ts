import type { MealTime } from '@/core/meal-times/meal-time-tables';
import { getMealTime } from '@/core/meal-times/meal-windows';
import { useCurrentMinute } from '@/presentation/database/use-current-minute';
import { useLiveQuery } from '@/presentation/database/use-live-query';

export function useCurrentMealTime(): MealTime {
  return useLiveQuery(getMealTime, useCurrentMinute());
}
