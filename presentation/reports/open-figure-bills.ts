import { router } from 'expo-router';

import type { Figure } from '@/core/reports/figure-bills';
import type { DateRange } from '@/core/time/india-time';

export function openFigureBills(
  title: string,
  range: DateRange,
  dimension: Figure['dimension'],
  key = '',
): void {
  router.push({ pathname: '/report/bills', params: { ...range, dimension, key, title } });
}
