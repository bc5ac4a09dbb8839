import { getTableName } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';

import { LOCAL_TABLES, SYNCED_TABLES } from '@/core/sync/record-registry';
import { createTestContext } from '@/test/support/test-context';

const SQLITE_MAX_PARAMETER_COUNT = 32_766;
const LARGEST_PAGE_SIZE = 500;

describe.each(SYNCED_TABLES.map((table) => getTableConfig(table)))('synced table $name', (config) => {
  test('has no constraint that a pulled record could violate', () => {
    const uniqueKeys = [
      ...config.uniqueConstraints,
      ...config.indexes.filter((index) => index.config.unique),
      ...config.columns.filter((column) => column.isUnique),
    ];

    expect([...uniqueKeys, ...config.foreignKeys, ...config.checks]).toEqual([]);
  });

  test('takes a whole page in one statement', () => {
    expect(config.columns.length * LARGEST_PAGE_SIZE).toBeLessThanOrEqual(SQLITE_MAX_PARAMETER_COUNT);
  });
});

test('every table of the migrated schema is registered once, as synced or as local', () => {
  const { database } = createTestContext();

  const tables = database.orm.all(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );

  const registeredNames = [...SYNCED_TABLES, ...LOCAL_TABLES].map(getTableName);
  expect(registeredNames.sort()).toEqual(tables.map(({ name }) => name).sort());
});
