import { createOutlet } from '@/core/outlet/outlet';
import { createUnlockTime, getRemainingUnlockMs, isAreaProtected } from '@/core/pin/pin-areas';
import { MINUTE_MS } from '@/core/time/india-time';
import { createTestContext } from '@/test/support/test-context';

const AREAS = ['staff', 'outlet', 'reports', 'inventory', 'menu'] as const;

test.each([
  [false, ['staff', 'outlet']],
  [true, AREAS],
])('isBackOfficeLocked %p protects %p', (isBackOfficeLocked, expected) => {
  const context = createTestContext();

  createOutlet(context, { name: 'Sample Cafe', stateCode: '33', isBackOfficeLocked });

  expect(AREAS.filter((area) => isAreaProtected(context.database, area))).toEqual(expected);
});

test('an unlock lasts five minutes', () => {
  const { clock } = createTestContext().services;
  const unlockTime = createUnlockTime(clock);

  clock.advanceTime(4 * MINUTE_MS);

  expect(getRemainingUnlockMs(clock, unlockTime)).toBe(MINUTE_MS);
});

test('setting the clock back does not extend an unlock', () => {
  const { clock } = createTestContext().services;
  const unlockTime = createUnlockTime(clock);

  clock.advanceTime(5 * MINUTE_MS);
  clock.setTime(unlockTime.timeMs);

  expect(getRemainingUnlockMs(clock, unlockTime)).toBe(0);
});

test('deep sleep, which stops the monotonic clock, does not extend an unlock', () => {
  const { clock } = createTestContext().services;
  const unlockTime = createUnlockTime(clock);

  clock.setTime(unlockTime.timeMs + 5 * MINUTE_MS);

  expect(getRemainingUnlockMs(clock, unlockTime)).toBe(0);
});

test('deep sleep followed by setting the clock back does not extend an unlock', () => {
  const { clock } = createTestContext().services;
  const unlockTime = createUnlockTime(clock);
  clock.setTime(unlockTime.timeMs + 60 * MINUTE_MS);

  clock.setTime(unlockTime.timeMs + 2 * MINUTE_MS);

  expect(getRemainingUnlockMs(clock, unlockTime)).toBe(0);
});
