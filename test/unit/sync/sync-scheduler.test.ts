import { environmentManager, QueryClient } from '@tanstack/react-query';

import { isDeletionPending } from '@/core/account/pending-deletion';
import { countPendingRecords } from '@/core/sync/pending-records';
import { getRetryDelayMs, SyncScheduler } from '@/presentation/backup/sync-scheduler';
import { InMemoryServer } from '@/test/support/in-memory-server';
import { dumpDatabase, restorePhone, saveBills, setUpPhone } from '@/test/support/sync-phone';

let server;
let phone;
let scheduler;
let listener;
let runCount;

// React Query does not poll where `window` is undefined, as it is in Node.
environmentManager.setIsServer(() => false);

beforeEach(async () => {
  jest.useFakeTimers();
  server = new InMemoryServer();
  phone = await setUpPhone(server);
  listener = { onTokenRejected: jest.fn(), onAccountDeleted: jest.fn() };
  scheduler = new SyncScheduler(phone.session, new QueryClient(), listener);
  scheduler.start();
  await jest.advanceTimersByTimeAsync(5000);
  runCount = 0;
  scheduler.statusStore.subscribe(
    (status, previous) => (runCount += Number(status.isRunning && !previous.isRunning)),
  );
});

afterEach(() => {
  scheduler.stop();
  jest.useRealTimers();
});

test('several commits are pushed in one run, two seconds later', async () => {
  saveBills(phone.context, 3);

  await jest.advanceTimersByTimeAsync(2000);

  expect(server.listRecords('bills')).toHaveLength(3);
  expect(runCount).toBe(1);
});

test('a bill that is saved during a run follows in the next', async () => {
  saveBills(phone.context, 1);
  server.beforeResponse = async () => {
    server.beforeResponse = () => {};
    saveBills(phone.context, 1);
    await new Promise((resolve) => setTimeout(resolve, 5000));
  };

  await jest.advanceTimersByTimeAsync(10_000);

  expect(server.listRecords('bills')).toHaveLength(2);
  expect(runCount).toBe(2);
});

test('an idle phone polls for another phone’s bills', async () => {
  const otherPhone = await restorePhone(server, 'B');
  saveBills(otherPhone.context, 1);
  await otherPhone.runSync();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(dumpDatabase(phone.database).bills).toHaveLength(1);
});

test('a failing server is retried with backoff, however many bills are saved', async () => {
  phone.services.network.serverFault = 'unavailable';

  for (let minute = 0; minute < 30; minute += 1) {
    saveBills(phone.context, 1);
    await jest.advanceTimersByTimeAsync(60_000);
  }

  expect(runCount).toBeGreaterThanOrEqual(10);
  expect(runCount).toBeLessThanOrEqual(20);
});

test('the retry delay doubles up to five minutes, with jitter', () => {
  const random = jest.spyOn(Math, 'random');

  random.mockReturnValue(0);
  expect([0, 1, 2, 2000].map(getRetryDelayMs)).toEqual([2000, 4000, 8000, 150_000]);
  random.mockReturnValue(1);
  expect([0, 1, 2, 2000].map(getRetryDelayMs)).toEqual([4000, 8000, 16_000, 300_000]);

  random.mockRestore();
});

test('reconnecting ends the backoff', async () => {
  phone.services.connectivity.setOnline(false);
  saveBills(phone.context, 1);
  await jest.advanceTimersByTimeAsync(3_600_000);

  phone.services.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(countPendingRecords(phone.database)).toBe(0);
  expect(scheduler.statusStore.getState()).toEqual({ isRunning: false, error: null });
});

test('a 401 is reported once and is not retried', async () => {
  await phone.session.api.revokeDevice(phone.context.identity.deviceId);
  saveBills(phone.context, 1);

  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(listener.onTokenRejected).toHaveBeenCalledTimes(1);
  expect(runCount).toBe(1);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'account_not_found with isDeletionPending %s erases the phone %i times',
  async (isPending, expectedCount) => {
    isDeletionPending.setValue(phone.database, isPending);
    await phone.session.api.deleteAccount();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(listener.onAccountDeleted).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a run that succeeds withdraws a pending deletion', async () => {
  isDeletionPending.setValue(phone.database, true);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(isDeletionPending.getValue(phone.database)).toBe(false);
});

test('syncing resumes after a paused task fails', async () => {
  const task = scheduler.pauseDuring(async () => {
    saveBills(phone.context, 1);
    throw new Error('refused');
  });

  await expect(task).rejects.toThrow('refused');
  await jest.advanceTimersByTimeAsync(0);

  expect(server.listRecords('bills')).toHaveLength(1);
});

test('nothing runs after stop', async () => {
  saveBills(phone.context, 1);

  scheduler.stop();
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(runCount).toBe(0);
});
