import { Database } from '@/core/database/database';
import { updateDerivedData } from '@/core/sync/derived-data';
import {
  countPendingRecords,
  hasPendingRecords,
  listRejectedVersions,
  listUnsentVersions,
} from '@/core/sync/pending-records';
import { createTestContext } from '@/test/support/test-context';

/** The plan of the last statement that `run` executes. */
function explainLastStatement(run) {
  const context = createTestContext();
  const connection = context.services.databaseFiles.openFileSync('plan.db');
  const database = new Database(connection);
  const executeSql = jest.spyOn(connection, 'executeSql');
  run({ ...context, database });
  const [sql, parameters] = executeSql.mock.lastCall;
  return connection.executeSql(`EXPLAIN QUERY PLAN ${sql}`, parameters).rows.map((row) => row[3]);
}

test.each([countPendingRecords, hasPendingRecords, listRejectedVersions, listUnsentVersions])(
  '%p reads only the dirty records',
  (query) => {
    const planSteps = explainLastStatement(({ database }) => query(database, 1));

    expect(planSteps).toEqual([expect.stringContaining('INDEX record_versions_dirty')]);
  },
);

test('a pulled page looks up bills by the open orders, and does not scan them', () => {
  const planSteps = explainLastStatement((context) => updateDerivedData(context, [{}], true));

  expect(planSteps).toEqual([
    expect.stringContaining('SCAN open_orders'),
    expect.stringContaining('SEARCH bills'),
  ]);
});
