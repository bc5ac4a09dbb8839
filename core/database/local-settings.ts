import { eq } from 'drizzle-orm';

import type { Database } from './database';
import { localSettings } from './database-tables';

export interface LocalSetting<Value> {
  getValue(database: Database): Value;
  setValue(database: Database, value: Value): void;
}

/** Declares a JSON value that stays on this phone and is never backed up. */
export function defineLocalSetting<Value>(key: string, defaultValue: Value): LocalSetting<Value> {
  return {
    getValue({ orm }) {
      const row = orm.select().from(localSettings).where(eq(localSettings.key, key)).get();
      return row ? (JSON.parse(row.json) as Value) : defaultValue;
    },
    setValue({ orm }, value) {
      const json = JSON.stringify(value);
      orm
        .insert(localSettings)
        .values({ key, json })
        .onConflictDoUpdate({ target: localSettings.key, set: { json } })
        .run();
    },
  };
}
