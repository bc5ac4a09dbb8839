import { recordVersions } from '@/core/database/database-tables';
import { migrateDatabase } from '@/core/database/migrate-database';
import { deleteRecord, findRecord, putRecord } from '@/core/database/records';
import { diningTables } from '@/core/tables/dining-tables';
import { createLiveQuery, getLiveQuery } from '@/presentation/database/live-query';
import { createTestContext } from '@/test/support/test-context';

const TABLE = { id: 'table-1', label: 'T1', seatCount: 4, sortOrder: 0 };

let context;

beforeEach(() => {
  context = createTestContext();
});

function getRecordVersion() {
  return context.database.orm.select().from(recordVersions).get();
}

test('marks a written record as dirty', () => {
  putRecord(context, diningTables, TABLE);

  expect(getRecordVersion()).toMatchObject({
    tableName: 'dining_tables',
    recordId: 'table-1',
    isDirty: true,
  });
});

test('keeps a tombstone for a deleted record', () => {
  putRecord(context, diningTables, TABLE);

  deleteRecord(context, diningTables, TABLE.id);

  expect(getRecordVersion()).toMatchObject({ isDirty: true, isDeleted: true });
});

test('raises updatedAt when the clock has gone back', () => {
  putRecord(context, diningTables, TABLE);
  const previousUpdatedAt = getRecordVersion().updatedAt;
  context.services.clock.setTime('2020-01-01T00:00:00+05:30');

  putRecord(context, diningTables, { ...TABLE, seatCount: 6 });

  expect(getRecordVersion().updatedAt).toBe(previousUpdatedAt + 1);
});

test('stores SQL syntax in a name as text', () => {
  const label = `'); drop table "bills"; --`;

  putRecord(context, diningTables, { ...TABLE, label });

  expect(findRecord(context.database, diningTables, TABLE.id).label).toBe(label);
});

test('publishes the changed tables once, after the commit', () => {
  const listener = jest.fn();
  context.database.subscribe(listener);

  putRecord(context, diningTables, TABLE);

  expect(listener.mock.calls).toEqual([[new Set(['dining_tables', 'record_versions'])]]);
});

test('publishes nothing for a transaction that failed', () => {
  const listener = jest.fn();
  context.database.subscribe(listener);
  context.services.databaseFiles.failWrite(2);

  expect(() => putRecord(context, diningTables, TABLE)).toThrow();

  expect(listener).not.toHaveBeenCalled();
});

test('reruns a live query only after its table changed', () => {
  const query = jest.fn(() => findRecord(context.database, diningTables, TABLE.id));
  const liveQuery = createLiveQuery(context.database, query);
  liveQuery.getResult();
  liveQuery.getResult();

  putRecord(context, diningTables, TABLE);

  expect(liveQuery.getResult()).toEqual(TABLE);
  expect(query).toHaveBeenCalledTimes(2);
});

test('runs a shared live query once for all of its readers', () => {
  const query = jest.fn((database) => findRecord(database, diningTables, TABLE.id));
  getLiveQuery(context.database, query).getResult();

  getLiveQuery(context.database, query).getResult();

  expect(query).toHaveBeenCalledTimes(1);
});

test('refreshes a shared live query whose table changed while nothing subscribed', () => {
  const query = (database) => findRecord(database, diningTables, TABLE.id);
  getLiveQuery(context.database, query).getResult();

  putRecord(context, diningTables, TABLE);

  expect(getLiveQuery(context.database, query).getResult()).toEqual(TABLE);
});

test('leaves the file as it was when a migration fails', () => {
  const connection = context.services.databaseFiles.openFileSync('migration.db');
  const firstMigration = ['CREATE TABLE a (id)'];
  migrateDatabase(connection, [firstMigration]);

  expect(() => migrateDatabase(connection, [firstMigration, ['DROP TABLE a', 'NOT SQL']])).toThrow();

  expect(connection.executeSql('SELECT name FROM sqlite_master').rows).toEqual([['a']]);
  expect(connection.executeSql('PRAGMA user_version').rows).toEqual([[1]]);
});
