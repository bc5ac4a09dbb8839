import { getStockStatus, listStockLevels } from '@/core/inventory/stock-levels';
import { seedDemoOutlet } from '@/dev/demo/seed-demo-outlet';
import { InMemoryServer } from '@/test/support/in-memory-server';
import { dumpStockDays } from '@/test/support/inventory-factories';
import { restorePhone } from '@/test/support/sync-phone';

const server = new InMemoryServer();
let phone;

beforeAll(async () => {
  phone = await restorePhone(server, 'A');
  await seedDemoOutlet(phone.context, { dayCount: 10 });
});

test('the demo outlet has two low stock items and one negative', () => {
  const statuses = listStockLevels(phone.database).map((level) => [level.name, getStockStatus(level)]);

  expect(statuses.filter(([, status]) => status !== 'normal')).toEqual([
    ['Coffee powder', 'low'],
    ['Ghee', 'low'],
    ['Milk', 'negative'],
  ]);
});

test('a restored phone has the same stock history', async () => {
  await phone.runSync();

  const restored = await restorePhone(server, 'B');

  expect(dumpStockDays(restored.database)).toEqual(dumpStockDays(phone.database));
});
