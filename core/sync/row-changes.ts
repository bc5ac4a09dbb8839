import type { RecordTable } from '@/core/database/records';

import type { Row } from './record-format';

/** `previousRow` is undefined for a new record, and `row` for a deleted one. */
export interface RowChange {
  table: RecordTable;
  previousRow: Row | undefined;
  row: Row | undefined;
}

/** The previous and the new version of each changed row of `tables`. */
export function listChangedRows<Table extends RecordTable>(
  changes: RowChange[],
  tables: Table[],
): Table['$inferSelect'][] {
  return changes
    .filter((change) => tables.some((table) => table === change.table))
    .flatMap(({ previousRow, row }) => [previousRow, row])
    .filter((row) => row !== undefined);
}
