import type { LineError } from '@/core/menu/import/imported-menu';
import type { PlannedItem } from '@/core/menu/import/plan-import';
import { getNameKey } from '@/core/menu/name-key';
import { getGroupPosition, type GroupPosition } from '@/presentation/theme';

export type ReviewRow =
  | { type: 'errorHeader'; count: number }
  | { type: 'error'; error: LineError; position: GroupPosition }
  | { type: 'categoryHeader'; categoryName: string | null; count: number }
  | { type: 'item'; item: PlannedItem; position: GroupPosition };

/** The unread lines, then the new and changed items by category. Unchanged items are left out. */
export function createReviewRows(plan: PlannedItem[], errors: LineError[]): ReviewRow[] {
  const rows: ReviewRow[] = errors.length > 0 ? [{ type: 'errorHeader', count: errors.length }] : [];
  errors.forEach((error, index) =>
    rows.push({ type: 'error', error, position: getGroupPosition(index, errors.length) }),
  );

  const itemsByCategoryKey = new Map<string, PlannedItem[]>();
  for (const item of plan.filter(({ stored, changes }) => !stored || changes.length > 0)) {
    const key = getNameKey(item.categoryName ?? '');
    const items = itemsByCategoryKey.get(key) ?? [];
    items.push(item);
    itemsByCategoryKey.set(key, items);
  }
  for (const items of itemsByCategoryKey.values()) {
    rows.push({ type: 'categoryHeader', categoryName: items[0]?.categoryName ?? null, count: items.length });
    items.forEach((item, index) =>
      rows.push({ type: 'item', item, position: getGroupPosition(index, items.length) }),
    );
  }
  return rows;
}
