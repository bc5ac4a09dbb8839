import { calculateMargin, type Dish, type DishMargin } from '@/core/inventory/dishes';
import { formatRupees } from '@/core/money/format-money';
import type { Tone } from '@/presentation/theme';

/** "68%" or "−12%" */
export function formatMarginPercent({ marginPercent }: DishMargin): string {
  return marginPercent === null ? '–' : `${Math.round(marginPercent)}%`.replace('-', '−');
}

export function getMarginTone({ marginPaise, hasUnknownCost }: DishMargin): Tone {
  if (marginPaise < 0) return 'error';
  return hasUnknownCost ? 'warning' : 'success';
}

function formatRange(sortedTexts: string[]): string {
  return [...new Set([sortedTexts[0], sortedTexts.at(-1)])].join('–');
}

/** The food cost and margin of `dishes`, each as one value or a range. Null when none has a recipe. */
export function summarizeMargins(dishes: Dish[]): { cost: string; margin: string; hasLoss: boolean } | null {
  const margins = dishes.flatMap((dish) => calculateMargin(dish) ?? []);
  if (margins.length === 0) return null;
  margins.sort((a, b) => (a.marginPercent ?? 0) - (b.marginPercent ?? 0));
  const costsPaise = margins.map(({ foodCostPaise }) => foodCostPaise).sort((a, b) => a - b);
  return {
    cost: formatRange(costsPaise.map(formatRupees)),
    margin: formatRange(margins.map(formatMarginPercent)),
    hasLoss: margins.some(({ marginPaise }) => marginPaise < 0),
  };
}
