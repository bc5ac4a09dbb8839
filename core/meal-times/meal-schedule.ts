import { z } from 'zod';

import type { AccountContext } from '@/core/database/account-context';
import type { Database } from '@/core/database/database';
import { putRecord } from '@/core/database/records';
import { formatMinuteOfDay, parseMinuteOfDay } from '@/core/time/time-of-day';

import { MEAL_TIMES, mealSchedules, type MealWindow } from './meal-time-tables';
import { getDistanceToWindow, getMealWindows, MEAL_SCHEDULE_ID } from './meal-windows';

export const MAX_WINDOWS_PER_MEAL_TIME = 2;

const minuteSchema = z.string().transform(parseMinuteOfDay).pipe(z.int('settings:mealTimes.errors.time'));

const mealWindowSchema = z
  .object({ mealTime: z.enum(MEAL_TIMES), startMinute: minuteSchema, endMinute: minuteSchema })
  .refine((window) => window.startMinute !== window.endMinute, {
    path: ['endMinute'],
    message: 'settings:mealTimes.errors.sameTime',
  });

/** Two windows on a circular day overlap exactly when one of them starts inside the other. */
function addOverlapIssues(windows: MealWindow[], context: z.RefinementCtx): void {
  windows.forEach((window, index) => {
    windows.forEach((otherWindow, otherIndex) => {
      if (otherIndex === index || getDistanceToWindow(otherWindow, window.startMinute) > 0) return;
      const messagePrefix = 'settings:mealTimes.errors.overlap';
      context.addIssue({
        code: 'custom',
        path: [index, 'startMinute'],
        message: `${messagePrefix}.${otherWindow.mealTime}`,
      });
      context.addIssue({
        code: 'custom',
        path: [otherIndex, 'endMinute'],
        message: `${messagePrefix}.${window.mealTime}`,
      });
    });
  });
}

export const mealScheduleSchema = z.object({
  windows: z.array(mealWindowSchema).min(1).superRefine(addOverlapIssues),
});

export type MealScheduleInput = z.input<typeof mealScheduleSchema>;
export type MealSchedule = z.output<typeof mealScheduleSchema>;

export function getMealScheduleInput(database: Database): MealScheduleInput {
  const windows = getMealWindows(database).map(({ mealTime, startMinute, endMinute }) => ({
    mealTime,
    startMinute: formatMinuteOfDay(startMinute),
    endMinute: formatMinuteOfDay(endMinute),
  }));
  return { windows };
}

export function saveMealSchedule(context: AccountContext, { windows }: MealSchedule): void {
  putRecord(context, mealSchedules, { id: MEAL_SCHEDULE_ID, windows });
}
