import { addCashMovement, closeDay, removeCashMovement, setOpeningCash } from '@/core/cash/cash-commands';
import { getCashDay } from '@/core/cash/cash-day';
import { closeWithTotal, TODAY } from '@/test/support/cash-factories';
import { InMemoryServer } from '@/test/support/in-memory-server';
import { dumpDatabase, restorePhone, saveBills, setUpPhone, syncPhones } from '@/test/support/sync-phone';

const MILK = { kind: 'paidOut', amountPaise: 500_00, note: 'பால்' };

async function setUpTwoPhones() {
  const server = new InMemoryServer();
  const phoneA = await setUpPhone(server);
  const phoneB = await restorePhone(server, 'B');
  phoneB.services.clock.advanceTime(1000);
  return { phoneA, phoneB };
}

test('a restored phone has the opening, the entries and the closing, and not a removed entry', async () => {
  const server = new InMemoryServer();
  const original = await setUpPhone(server);
  const { context } = original;
  setOpeningCash(context, TODAY, 2000_00);
  saveBills(context, 3);
  addCashMovement(context, TODAY, MILK);
  const mistypedId = addCashMovement(context, TODAY, { kind: 'paidIn', amountPaise: 9_00, note: 'Change' });
  await original.runSync();
  removeCashMovement(context, mistypedId);
  closeWithTotal(context, TODAY, 0);
  const denominations = [{ denominationPaise: 200_00, count: 8 }];
  closeDay(context, TODAY, { countedPaise: 1600_00, denominations, note: 'Recounted' });
  await original.runSync();

  const restored = await restorePhone(server, 'B');

  expect(getCashDay(restored.database, TODAY)).toMatchObject({
    figures: { expectedPaise: 1626_00 },
    closing: { denominations },
    hasChangedSinceClosing: false,
  });
  expect(dumpDatabase(restored.database)).toEqual(dumpDatabase(original.database));
});

test('two offline phones keep the later opening and both payouts', async () => {
  const { phoneA, phoneB } = await setUpTwoPhones();
  setOpeningCash(phoneA.context, TODAY, 2000_00);
  setOpeningCash(phoneB.context, TODAY, 2500_00);
  for (const { context } of [phoneA, phoneB]) addCashMovement(context, TODAY, MILK);

  await syncPhones([phoneA, phoneB]);

  expect(getCashDay(phoneA.database, TODAY).figures).toMatchObject({
    openingPaise: 2500_00,
    paidOutPaise: 1000_00,
  });
  expect(dumpDatabase(phoneB.database)).toEqual(dumpDatabase(phoneA.database));
});

test('two offline phones that close the same day keep the later closing', async () => {
  const { phoneA, phoneB } = await setUpTwoPhones();
  closeWithTotal(phoneA.context, TODAY, 10_00);
  const laterClosing = closeWithTotal(phoneB.context, TODAY, 20_00);

  await syncPhones([phoneA, phoneB]);

  for (const { database } of [phoneA, phoneB])
    expect(getCashDay(database, TODAY).closing).toEqual(laterClosing);
});

test("another phone's bill that arrives after the closing marks the day as changed", async () => {
  const { phoneA, phoneB } = await setUpTwoPhones();
  saveBills(phoneB.context, 1);
  closeWithTotal(phoneA.context, TODAY, 42_00);

  await syncPhones([phoneA, phoneB]);

  expect(getCashDay(phoneA.database, TODAY)).toMatchObject({
    figures: { expectedPaise: 42_00 },
    hasChangedSinceClosing: true,
  });
});
