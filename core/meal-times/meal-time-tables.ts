import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const MEAL_TIMES = ['tiffin', 'lunch', 'dinner'] as const;
export type MealTime = (typeof MEAL_TIMES)[number];

/** `endMinute` is exclusive. It is less than `startMinute` when the window crosses midnight. */
export interface MealWindow {
  mealTime: MealTime;
  startMinute: number;
  endMinute: number;
}

/** At most one row holds every window, so that edits from two phones cannot combine into an overlap. */
export const mealSchedules = sqliteTable('meal_schedules', {
  id: text().primaryKey(),
  windows: text({ mode: 'json' }).$type<MealWindow[]>().notNull(),
});
