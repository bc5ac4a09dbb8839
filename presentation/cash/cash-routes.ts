import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import type { IsoDate } from '@/core/time/india-time';

export function openCount(date: IsoDate): void {
  router.push({ pathname: '/cash/count', params: { date } });
}

export function openClosing(date: IsoDate): void {
  router.push({ pathname: '/cash/closing', params: { date } });
}

/** Returns to the closing screen if the count was opened from it, and otherwise replaces the count screen. */
export function dismissToClosing(date: IsoDate): void {
  router.dismissTo({ pathname: '/cash/closing', params: { date } });
}

/** The route's `date` parameter, or undefined when it is missing or not a date. */
export function useDateParameter(): IsoDate | undefined {
  return z.iso.date().safeParse(useLocalSearchParams().date).data;
}
