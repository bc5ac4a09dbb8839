import { eq, sql } from 'drizzle-orm';

import type { Database } from './database';
import { localSettings } from './database-tables';
import { definePreparedQuery, defineUpsert } from './prepared-query';

export interface LocalSetting<Value> {
  getValue(database: Database): Value;
  setValue(database: Database, value: Value): void;
}

const getSelect = definePreparedQuery((orm) =>
  orm
    .select()
    .from(localSettings)
    .where(eq(localSettings.key, sql.placeholder('key')))
    .prepare(),
);
const upsertSetting = defineUpsert(localSettings, [localSettings.key]);

/** Declares a JSON value that stays on this phone and is never backed up. */
export function defineLocalSetting<Value>(key: string, defaultValue: Value): LocalSetting<Value> {
  return {
    getValue(database) {
      const row = getSelect(database).get({ key });
      return row ? (JSON.parse(row.json) as Value) : defaultValue;
    },
    setValue: (database, value) => upsertSetting(database, { key, json: JSON.stringify(value) }),
  };
}
