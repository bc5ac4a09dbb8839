import { ACTIVITY_PAGE_SIZE, type ActivityCursor, getActivityPage } from '@/core/activity/activity-queries';
import { Database } from '@/core/database/database';
import { logPayouts } from '@/test/support/settings-factories';
import { createTestContext } from '@/test/support/test-context';

test.each([0, ACTIVITY_PAGE_SIZE, 2 * ACTIVITY_PAGE_SIZE + 1])(
  'pages through %i entries of one millisecond, newest first',
  (entryCount) => {
    const context = createTestContext();
    logPayouts(context, entryCount);

    const activities = [];
    let cursor: ActivityCursor | null = null;
    do {
      const page = getActivityPage(context.database, cursor);
      activities.push(...page.entries.map((entry) => entry.activity));
      cursor = page.nextCursor;
    } while (cursor);

    expect(activities).toMatchObject(
      Array.from({ length: entryCount }, (_, index) => ({ note: `Payout ${entryCount - index}` })),
    );
  },
);

test('reads a page by an index seek, with no sort', () => {
  const connection = createTestContext().services.databaseFiles.openFileSync('plan.db');
  const database = new Database(connection);
  const executeSql = jest.spyOn(connection, 'executeSql');

  getActivityPage(database, { createdAt: 1, rowId: 1 });

  const [sql, parameters] = executeSql.mock.calls[0]!;
  const planSteps = connection.executeSql(`EXPLAIN QUERY PLAN ${sql}`, parameters).rows.map((row) => row[3]);
  expect(planSteps).toEqual([
    expect.stringContaining('SEARCH activity_entries USING INDEX activity_entries_created'),
  ]);
});
