import { sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { bills } from '@/core/billing/bill-tables';
import type { Database } from '@/core/database/database';
import { menuItems } from '@/core/menu/menu-tables';
import { findPairedPrinter } from '@/core/printing/print-settings';
import { diningTables } from '@/core/tables/dining-tables';

export type SetupProgress = Record<'menu' | 'tables' | 'printer' | 'firstBill', boolean>;

function hasRows({ orm }: Database, table: SQLiteTable): boolean {
  return (
    orm
      .select({ one: sql`1` })
      .from(table)
      .limit(1)
      .get() !== undefined
  );
}

/** Which steps of a new outlet's checklist are done. */
export function getSetupProgress(database: Database): SetupProgress {
  return {
    menu: hasRows(database, menuItems),
    tables: hasRows(database, diningTables),
    printer: findPairedPrinter(database) !== null,
    firstBill: hasRows(database, bills),
  };
}
