// Writes test/fixtures/releases/<version>/: a database and its backup records, which every later release must open.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { openBenchContext } from '@/bench/support/bench-context';
import { cancelBill, correctPayment } from '@/core/billing/amend-bill';
import { listBillDetails } from '@/core/billing/bill-queries';
import type { AccountContext } from '@/core/database/account-context';
import { recordVersions } from '@/core/database/database-tables';
import { addAdjustment } from '@/core/inventory/stock-entries';
import { listStockLevels } from '@/core/inventory/stock-levels';
import { saveMealSchedule } from '@/core/meal-times/meal-schedule';
import { getMealWindows } from '@/core/meal-times/meal-windows';
import { createLogo, updateOutlet } from '@/core/outlet/outlet';
import { readRecord } from '@/core/sync/push-records';
import { version } from '@/package.json';
import { getAccountFigures } from '@/test/support/account-figures';
import { loadSqlJs } from '@/test/support/sql-js';

import { seedDemoOutlet } from './demo/seed-demo-outlet';

/** Adds the kinds of record that two days of the demo outlet may lack. */
function addRemainingRecords(context: AccountContext): void {
  const { database } = context;
  const [firstBill, secondBill] = listBillDetails(database, undefined).filter(
    ({ cancellation }) => !cancellation,
  );
  const [stockLevel] = listStockLevels(database);
  if (!firstBill || !secondBill || !stockLevel)
    throw new Error('the demo outlet has too few bills or stock items');

  cancelBill(context, firstBill.bill.id, { reason: 'Customer left', isWasted: true });
  correctPayment(context, secondBill.bill.id, { mode: 'card' });
  addAdjustment(context, stockLevel.id, { kind: 'count', quantityMilli: 12_500 });
  saveMealSchedule(context, { windows: getMealWindows(database) });
  updateOutlet(context, {
    logoId: createLogo(context, readFileSync('test/support/sample-logo.png', 'base64')),
  });
}

async function createFixture(directory: string): Promise<void> {
  if (existsSync(directory)) throw new Error(`${directory} exists, and a released fixture must not change`);
  await loadSqlJs();
  const context = openBenchContext();
  await seedDemoOutlet(context, { dayCount: 2 });
  addRemainingRecords(context);

  const { database } = context;
  const records = database.orm
    .select()
    .from(recordVersions)
    .all()
    .map((recordVersion) => readRecord(database, recordVersion));
  mkdirSync(directory, { recursive: true });
  writeFileSync(join(directory, 'figures.json'), `${JSON.stringify(getAccountFigures(database), null, 2)}\n`);
  writeFileSync(join(directory, 'records.json.gz'), gzipSync(JSON.stringify(records)));
  database.close();
  writeFileSync(join(directory, 'account.db.gz'), gzipSync(readFileSync(context.path)));
}

void createFixture(join('test/fixtures/releases', version));
