import type { Database } from '@/core/database/database';
import { findRecord } from '@/core/database/records';
import { getMinuteOfDay, MINUTES_PER_DAY } from '@/core/time/india-time';

import { mealSchedules, type MealTime, type MealWindow } from './meal-time-tables';

export const MEAL_SCHEDULE_ID = 'meal-schedule';

const DEFAULT_MEAL_WINDOWS: MealWindow[] = [
  { mealTime: 'tiffin', startMinute: 6 * 60, endMinute: 11 * 60 + 30 },
  { mealTime: 'lunch', startMinute: 11 * 60 + 30, endMinute: 16 * 60 },
  { mealTime: 'dinner', startMinute: 16 * 60, endMinute: 23 * 60 },
];

export function getMealWindows(database: Database): MealWindow[] {
  return findRecord(database, mealSchedules, MEAL_SCHEDULE_ID)?.windows ?? DEFAULT_MEAL_WINDOWS;
}

function countMinutesBetween(fromMinute: number, toMinute: number): number {
  return (toMinute - fromMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Zero when `minute` is inside `window`. */
export function getDistanceToWindow({ startMinute, endMinute }: MealWindow, minute: number): number {
  if (countMinutesBetween(startMinute, minute) < countMinutesBetween(startMinute, endMinute)) return 0;
  return Math.min(countMinutesBetween(minute, startMinute), countMinutesBetween(endMinute, minute) + 1);
}

/** The meal time of the window that holds `timeMs`, or else of the nearest window. */
export function getMealTime(database: Database, timeMs: number): MealTime {
  const minute = getMinuteOfDay(timeMs);
  return getMealWindows(database).reduce((nearest, window) =>
    getDistanceToWindow(window, minute) < getDistanceToWindow(nearest, minute) ? window : nearest,
  ).mealTime;
}
