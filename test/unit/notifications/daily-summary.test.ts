import { cancelBill } from '@/core/billing/amend-bill';
import {
  cancelDailySummary,
  COMMIT_DELAY_MS,
  refreshDailySummary,
  setDailySummaryEnabled,
  startSummaryScheduler,
} from '@/core/notifications/summary-scheduler';
import { createBill, createItem, createOutletContext } from '@/test/support/billing-factories';
import { InMemoryServer } from '@/test/support/in-memory-server';
import { restorePhone, saveBills, setUpPhone } from '@/test/support/sync-phone';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

function waitForRefresh() {
  return jest.advanceTimersByTimeAsync(COMMIT_DELAY_MS);
}

function startOutlet({ language = 'en', ...outletFields } = {}) {
  const context = createOutletContext(outletFields);
  const idli = createItem(context);
  const scheduler = startSummaryScheduler(context, language);
  async function sellIdli(quantity, mode = 'cash') {
    const bill = createBill(context, [[idli, quantity]], { mode });
    await waitForRefresh();
    return bill;
  }
  return { context, scheduler, sellIdli, ...context.services };
}

test("delivers the day's total and bill count at 22:00", async () => {
  const { sellIdli, clock, notifier } = startOutlet();
  await sellIdli(2);
  await sellIdli(1, 'upi');

  clock.setTime('2026-10-14T22:00:00+05:30');

  expect(notifier.listDelivered()).toEqual([
    {
      id: 'daily-summary',
      title: "Today's sales: ₹126",
      body: '2 bills · Cash ₹84 · UPI ₹42',
      triggerTimeMs: Date.parse('2026-10-14T22:00:00+05:30'),
    },
  ]);
});

test('writes the summary in the interface language', async () => {
  const { sellIdli, notifier } = startOutlet({ language: 'ta' });

  await sellIdli(2);

  expect(notifier.listScheduled()[0].title).toBe('இன்றைய விற்பனை: ₹84');
});

test('a cancellation lowers the scheduled total', async () => {
  const { context, sellIdli, notifier } = startOutlet();
  await sellIdli(2);
  const bill = await sellIdli(1);

  cancelBill(context, bill.id, { reason: 'Mistake', isWasted: false });
  await waitForRefresh();

  expect(notifier.listScheduled()).toMatchObject([
    { title: "Today's sales: ₹84", body: '1 bill · Cash ₹84 · 1 cancelled' },
  ]);
});

test('switching off cancels the summary, and later bills schedule none', async () => {
  const { context, sellIdli, notifier } = startOutlet();
  await sellIdli(2);

  setDailySummaryEnabled(context, false);
  await refreshDailySummary(context, 'en');
  expect(notifier.listScheduled()).toEqual([]);
  await sellIdli(1);

  expect(notifier.listScheduled()).toEqual([]);
  expect(notifier.cancelledIds).toContain('daily-summary');
});

test('a bill at 22:30 fires no second summary', async () => {
  const { sellIdli, clock, notifier } = startOutlet();
  await sellIdli(2);
  clock.setTime('2026-10-14T22:30:00+05:30');

  await sellIdli(1);
  clock.setTime('2026-10-15T23:00:00+05:30');

  expect(notifier.listDelivered()).toMatchObject([{ title: "Today's sales: ₹84" }]);
});

test('a bill at 22:30 does not cancel a summary that Android is delivering late', async () => {
  const { sellIdli, clock, notifier } = startOutlet();
  await sellIdli(2);
  const cancellationCount = notifier.cancelledIds.length;
  clock.setTime('2026-10-14T22:30:00+05:30');

  await sellIdli(1);

  expect(notifier.cancelledIds).toHaveLength(cancellationCount);
});

test("tomorrow's summary has only tomorrow's bills", async () => {
  const { sellIdli, clock, notifier } = startOutlet();
  await sellIdli(2);
  clock.setTime('2026-10-15T09:00:00+05:30');

  await sellIdli(1);
  clock.setTime('2026-10-15T22:00:00+05:30');

  expect(notifier.listDelivered().map(({ title }) => title)).toEqual([
    "Today's sales: ₹84",
    "Today's sales: ₹42",
  ]);
});

test('a day without bills has no summary', async () => {
  const { sellIdli, scheduler, clock, notifier } = startOutlet();
  await sellIdli(2);
  clock.setTime('2026-10-15T09:00:00+05:30');

  scheduler.requestRefresh();
  await waitForRefresh();

  expect(notifier.listScheduled()).toEqual([]);
});

test('a bill after midnight, before the business day ends, schedules nothing for the next evening', async () => {
  const { sellIdli, clock, notifier } = startOutlet({ dayEndMinute: 120 });
  clock.setTime('2026-10-15T01:00:00+05:30');

  await sellIdli(2);

  expect(notifier.scheduleCalls).toEqual([]);
});

test('asks for permission once, after the first bill', async () => {
  const { sellIdli, notifier } = startOutlet();
  notifier.promptResult = 'undetermined';
  await waitForRefresh();
  expect(notifier.permissionRequestCount).toBe(0);

  await sellIdli(1);
  await sellIdli(1);

  expect(notifier.permissionRequestCount).toBe(1);
});

test('schedules nothing when permission is denied', async () => {
  const { sellIdli, notifier } = startOutlet();
  notifier.promptResult = 'denied';

  await sellIdli(1);

  expect(notifier.scheduleCalls).toEqual([]);
});

test("a sync adds another phone's bills, without asking for permission", async () => {
  const server = new InMemoryServer();
  const counterPhone = await setUpPhone(server);
  const ownerPhone = await restorePhone(server, 'B');
  const { notifier } = ownerPhone.services;
  notifier.setPermission('granted');
  startSummaryScheduler(ownerPhone.context, 'en');
  saveBills(counterPhone.context, 3);
  await counterPhone.runSync();

  await ownerPhone.runSync();
  await waitForRefresh();

  expect(notifier.listScheduled()).toMatchObject([{ title: "Today's sales: ₹126" }]);
  expect(notifier.permissionRequestCount).toBe(0);
});

test('stays scheduled when the app closes', async () => {
  const { sellIdli, scheduler, notifier } = startOutlet();
  await sellIdli(2);

  scheduler.stop();
  await waitForRefresh();

  expect(notifier.listScheduled()).toHaveLength(1);
});

test('a sign-out cancels a summary that is still being scheduled', async () => {
  const { context, scheduler, notifier } = startOutlet();
  createBill(context, [[createItem(context), 2]]);
  const refresh = refreshDailySummary(context, 'en');

  scheduler.stop();
  await cancelDailySummary(context.services);
  await refresh;
  await waitForRefresh();

  expect(notifier.listScheduled()).toEqual([]);
});

test('a notifier failure does not stop later summaries', async () => {
  const { sellIdli, notifier } = startOutlet();
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(notifier, 'scheduleNotification').mockRejectedValueOnce(new Error('alarm limit'));
  await sellIdli(2);

  await sellIdli(1);

  expect(notifier.listScheduled()).toMatchObject([{ title: "Today's sales: ₹126" }]);
  logError.mockRestore();
});
