import { findStockLevel } from '@/core/inventory/stock-levels';
import { MINUTE_MS } from '@/core/time/india-time';
import { createIdliRice } from '@/test/support/inventory-factories';
import { seedSmallOutlet } from '@/test/support/small-outlet';
import { saveBills } from '@/test/support/sync-phone';
import { createTestContext } from '@/test/support/test-context';

test('10,000 bills of 60 g deduct exactly 600 kg from 10 kg', async () => {
  const context = createTestContext();
  await seedSmallOutlet(context);
  const riceId = createIdliRice(context);

  for (let index = 0; index < 10_000; index += 1) {
    saveBills(context, 1);
    context.services.clock.advanceTime(MINUTE_MS);
  }

  expect(findStockLevel(context.database, riceId)).toMatchObject({
    quantityMilli: -590_000,
    averageCostPaise: 5000,
  });
}, 300_000);
