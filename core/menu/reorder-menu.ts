import type { AccountContext } from '@/core/database/account-context';
import { findRecord, putRecord } from '@/core/database/records';

import { categories, menuItems } from './menu-tables';

function reorderRecords(
  context: AccountContext,
  table: typeof categories | typeof menuItems,
  orderedIds: string[],
): void {
  context.database.runTransaction(() => {
    orderedIds.forEach((id, sortOrder) => {
      // A pull can delete a record while its row is being dragged.
      const row = findRecord(context.database, table, id);
      if (row && row.sortOrder !== sortOrder) putRecord(context, table, { ...row, sortOrder });
    });
  });
}

export function reorderCategories(context: AccountContext, categoryIds: string[]): void {
  reorderRecords(context, categories, categoryIds);
}

/** `itemIds` are the items of one category. */
export function reorderMenuItems(context: AccountContext, itemIds: string[]): void {
  reorderRecords(context, menuItems, itemIds);
}
