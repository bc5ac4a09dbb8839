import { bills } from '@/core/billing/bill-tables';
import { putRecord } from '@/core/database/records';
import { getSalesTotal } from '@/core/sales/sales-queries';
import { INITIAL_HISTORY_RECORD_COUNT, runInitialRestore } from '@/core/sync/initial-restore';
import { getSyncProgress, isHistoryIncomplete } from '@/core/sync/sync-progress';
import { getIndiaDate, MINUTE_MS } from '@/core/time/india-time';
import { InMemoryServer } from '@/test/support/in-memory-server';
import { listBillNumbers, saveBills, setUpPhone, signInPhone } from '@/test/support/sync-phone';

const BILL_COUNT = 2300;
const ALL_DATES = { startDate: '2026-01-01', endDate: '2026-12-31' };
const server = new InMemoryServer();

beforeAll(async () => {
  const phone = await setUpPhone(server);
  const [bill] = saveBills(phone.context, 1);
  for (let sequence = 2; sequence <= BILL_COUNT; sequence += 1) {
    phone.services.clock.advanceTime(15 * MINUTE_MS);
    const businessDate = getIndiaDate(phone.services.clock.getTimeMs());
    putRecord(phone.context, bills, {
      ...bill,
      id: `bill-${sequence}`,
      billNumber: `INV2627-${sequence}`,
      businessDate,
    });
  }
  await phone.runSync();
});

test('the first stage restores only the newest history, with its totals', async () => {
  const phone = await signInPhone(server, 'B');

  await runInitialRestore(phone.session);

  expect(listBillNumbers(phone)).toContain('INV2627-2300');
  expect(getSalesTotal(phone.database, ALL_DATES).count).toBe(INITIAL_HISTORY_RECORD_COUNT);
  expect(isHistoryIncomplete(phone.database)).toBe(true);
});

test('the second stage resumes after a killed process', async () => {
  const phone = await signInPhone(server, 'D');
  const { connectivity } = phone.services;
  phone.database.subscribe(
    () => getSyncProgress(phone.database).backfillTotalCount && connectivity.setOnline(false),
  );
  await expect(phone.runSync()).rejects.toThrow();
  expect(getSyncProgress(phone.database)).toMatchObject({
    backfilledCount: 2100,
    backfillTotalCount: BILL_COUNT,
  });

  await phone.restartApp();
  connectivity.setOnline(true);
  await phone.runSync();

  expect(getSyncProgress(phone.database)).toMatchObject({
    restoreStage: 'complete',
    backfilledCount: BILL_COUNT,
  });
  expect(getSalesTotal(phone.database, ALL_DATES).count).toBe(BILL_COUNT);
});
