import { listActiveMenu } from '@/core/menu/menu-queries';
import { listTableStates } from '@/core/orders/table-status';
import { getSalesTotal } from '@/core/sales/sales-queries';
import { seedDemoOutlet } from '@/dev/demo/seed-demo-outlet';
import { createTestContext } from '@/test/support/test-context';

let context;

beforeAll(async () => {
  context = createTestContext();
  await seedDemoOutlet(context, { dayCount: 2 });
});

test('names every dish in Tamil and Hindi', () => {
  const { categories, items } = listActiveMenu(context.database);

  expect(
    [...categories, ...items].filter(({ names }) => !names.ta || !names.hi).map(({ names }) => names.en),
  ).toEqual([]);
});

test('has tables in every state', () => {
  expect(new Set(listTableStates(context.database).map(({ status }) => status))).toEqual(
    new Set(['free', 'occupied', 'billed']),
  );
});

test('has sales today', () => {
  expect(
    getSalesTotal(context.database, { startDate: '2026-10-14', endDate: '2026-10-14' }).count,
  ).toBeGreaterThan(0);
});
