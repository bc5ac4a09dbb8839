import { getTableName } from 'drizzle-orm';

import type { PullResponse } from '@/core/api/account-api';
import type { AccountContext } from '@/core/database/account-context';
import { sumBy } from '@/core/money/arithmetic';

import { updateDerivedData } from './derived-data';
import { mergeRecords } from './merge-records';
import { REGISTRY_SIGNATURE } from './record-format';
import { findSyncedTable, SYNCED_TABLES } from './record-registry';
import { getSyncProgress, type SyncProgress, updateSyncProgress } from './sync-progress';

/** Commits the records of `page` together with `cursorChanges`. A record that this app cannot read is skipped. */
export function applyPage(
  context: AccountContext,
  page: PullResponse,
  cursorChanges: Partial<SyncProgress>,
): void {
  const { database } = context;
  database.runTransaction(() => {
    const results = SYNCED_TABLES.flatMap((table) => {
      const records = page.records.filter((record) => record.table === getTableName(table));
      return records.length > 0 ? mergeRecords(database, table, records) : [];
    });
    updateDerivedData(
      context,
      results.flatMap(({ changes }) => changes),
      !page.hasMore,
    );

    const progress = getSyncProgress(database);
    const malformedCount = progress.malformedCount + sumBy(results, (result) => result.malformedCount);
    const isUpdateRequired =
      progress.isUpdateRequired ||
      results.some(({ hasNewerFormat }) => hasNewerFormat) ||
      !page.tableNames.every(findSyncedTable);
    updateSyncProgress(database, {
      ...cursorChanges,
      databaseEpoch: page.databaseEpoch,
      malformedCount,
      isUpdateRequired,
      skippedBySignature: isUpdateRequired || malformedCount > 0 ? REGISTRY_SIGNATURE : null,
    });
  });
}
