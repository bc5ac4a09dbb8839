import { getCashDay } from '@/core/cash/cash-day';
import { getDenominationPaise } from '@/core/cash/cash-schemas';
import { sumBy } from '@/core/money/arithmetic';
import { seedDemoCashDay } from '@/dev/demo/demo-cash';
import { createDemoRandom } from '@/dev/demo/demo-support';
import { createOutletContext } from '@/test/support/billing-factories';
import { TODAY, YESTERDAY } from '@/test/support/cash-factories';

function seedDay(date) {
  const context = createOutletContext();
  seedDemoCashDay(context, createDemoRandom(91), date);
  return getCashDay(context.database, date);
}

test('closes a past day with denominations that sum to the count', () => {
  const { closing } = seedDay(YESTERDAY);

  expect(closing.countedPaise).toBeGreaterThan(0);
  expect(sumBy(closing.denominations, getDenominationPaise)).toBe(closing.countedPaise);
});

test('leaves today opened and not closed', () => {
  expect(seedDay(TODAY)).toMatchObject({ hasOpening: true, closing: undefined });
});
