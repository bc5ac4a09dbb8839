import { getActivityPage } from '@/core/activity/activity-queries';
import type { AccountContext } from '@/core/database/account-context';
import { changeOwnerPin, setOwnerPin, verifyOwnerPin } from '@/core/pin/owner-pin';
import { refreshPinLock } from '@/core/pin/pin-lock';
import { isPinResetRecent, PIN_RESET_NOTICE_MS, resetOwnerPin } from '@/core/pin/pin-reset';
import { deletePinSecrets } from '@/core/pin/pin-storage';
import { ownerPins } from '@/core/pin/pin-tables';
import { createTestContext, reopenTestContext, type TestContext } from '@/test/support/test-context';

const PIN = '7391';
const CORRECT = { status: 'correct' };

let context: TestContext;

beforeEach(async () => {
  context = createTestContext();
  await setOwnerPin(context, PIN);
});

async function enterWrongPins(attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) await verifyOwnerPin(context, '0000');
}

function getPinRecord({ database }: AccountContext) {
  return database.orm.select().from(ownerPins).get()!;
}

describe('storage', () => {
  test('keeps the salted hash in the secure store', () => {
    const { salt, hash } = getPinRecord(context);

    expect([...context.services.secureStore.items.values()]).toContain(JSON.stringify({ salt, hash }));
  });

  test('gives the same PIN another hash each time', async () => {
    const previousHash = getPinRecord(context).hash;

    await setOwnerPin(context, PIN);

    expect(getPinRecord(context).hash).not.toBe(previousHash);
  });

  test.each(['123', '12345', 'abcd'])('refuses to set %p', async (pin) => {
    await expect(setOwnerPin(context, pin)).rejects.toThrow('pin must be 4 digits');
  });

  test('a pulled hash replaces the one in the secure store', async () => {
    const otherPhone = createTestContext({ billSeries: 'B' });
    await setOwnerPin(otherPhone, '2468');

    context.database.orm.update(ownerPins).set(getPinRecord(otherPhone)).run();

    expect(await verifyOwnerPin(context, PIN)).toMatchObject({ status: 'incorrect' });
    expect(await verifyOwnerPin(context, '2468')).toEqual(CORRECT);
  });

  test('another account on the phone does not accept this PIN', async () => {
    const identity = { ...context.identity, phoneNumber: '9000000000' };
    const otherAccount = { ...createTestContext(), services: context.services, identity };

    expect(await verifyOwnerPin(otherAccount, PIN)).toMatchObject({ status: 'incorrect' });
  });

  test('deletePinSecrets leaves no key behind', async () => {
    await enterWrongPins(1);

    await deletePinSecrets(context);

    expect([...context.services.secureStore.items.keys()]).toEqual([]);
  });
});

describe('lock', () => {
  test('the third wrong PIN locks for 60 s', async () => {
    await enterWrongPins(2);

    expect(await verifyOwnerPin(context, '0000')).toEqual({ status: 'locked', remainingMs: 60_000 });
  });

  test('refuses the right PIN until the 60 s end', async () => {
    await enterWrongPins(3);

    context.services.clock.advanceTime(59_999);
    expect(await verifyOwnerPin(context, PIN)).toEqual({ status: 'locked', remainingMs: 1 });
    context.services.clock.advanceTime(1);
    expect(await verifyOwnerPin(context, PIN)).toEqual(CORRECT);
  });

  test('the right PIN resets the count', async () => {
    await enterWrongPins(2);

    await verifyOwnerPin(context, PIN);

    expect(await verifyOwnerPin(context, '0000')).toEqual({ status: 'incorrect', remainingAttemptCount: 2 });
  });

  test('a restart keeps the count', async () => {
    await enterWrongPins(2);

    expect(await verifyOwnerPin(reopenTestContext(context), '0000')).toMatchObject({ status: 'locked' });
  });

  test.each(['2030-01-01', '2020-01-01'])(
    'setting the clock to %s does not change the lock',
    async (date) => {
      await enterWrongPins(3);

      context.services.clock.setTime(date);

      expect(refreshPinLock(context)).toBe(60_000);
    },
  );

  test('a restart with a later clock does not shorten the lock', async () => {
    await enterWrongPins(3);

    context.services.clock.setTime('2030-01-01');

    expect(refreshPinLock(reopenTestContext(context))).toBe(60_000);
  });

  test('a restart does not resume a lock that has expired', async () => {
    await enterWrongPins(3);
    context.services.clock.advanceTime(60_000);
    refreshPinLock(context);

    expect(refreshPinLock(reopenTestContext(context))).toBe(0);
  });

  test('concurrent attempts get no extra guess', async () => {
    const results = await Promise.all(
      ['0000', '0001', '0002', PIN].map((pin) => verifyOwnerPin(context, pin)),
    );

    expect(results.map(({ status }) => status)).toEqual(['incorrect', 'incorrect', 'locked', 'locked']);
  });
});

describe('change and reset', () => {
  test('logs both', async () => {
    await changeOwnerPin(context, '1111');
    await resetOwnerPin(context, '2222', 0);

    const kinds = getActivityPage(context.database, null).entries.map(({ activity }) => activity.kind);

    expect(kinds).toEqual(['pinReset', 'pinChange']);
  });

  test('a reset ends the lock', async () => {
    await enterWrongPins(3);

    await resetOwnerPin(context, '2222', 0);

    expect(await verifyOwnerPin(context, '2222')).toEqual(CORRECT);
  });

  test('a reset is recent for 24 hours of server time', async () => {
    const serverTimeMs = context.services.clock.getTimeMs();
    context.services.clock.setTime('2020-01-01');

    await resetOwnerPin(context, '2222', serverTimeMs);

    expect(isPinResetRecent(context.database, serverTimeMs + PIN_RESET_NOTICE_MS - 1)).toBe(true);
    expect(isPinResetRecent(context.database, serverTimeMs + PIN_RESET_NOTICE_MS)).toBe(false);
  });

  test('changing the PIN does not hide a recent reset', async () => {
    const timeMs = context.services.clock.getTimeMs();
    await resetOwnerPin(context, '2222', timeMs);

    await changeOwnerPin(context, '3333');

    expect(isPinResetRecent(context.database, timeMs)).toBe(true);
  });
});
