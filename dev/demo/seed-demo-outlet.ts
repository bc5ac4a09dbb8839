import type { AccountContext } from '@/core/database/account-context';
import { listActiveMenu } from '@/core/menu/menu-queries';
import { createOutlet } from '@/core/outlet/outlet';
import { setOwnerPin } from '@/core/pin/owner-pin';
import { createTables, listTables } from '@/core/tables/table-commands';
import { addDays, getIndiaDate } from '@/core/time/india-time';

import { seedDemoCashDay } from './demo-cash';
import { seedDemoMenu } from './demo-menu';
import { seedDemoBills, seedDemoOpenOrders } from './demo-sales';
import { seedDemoStaff } from './demo-staff';
import { seedDemoStock, seedDemoStockDay } from './demo-stock';
import { createDemoRandom } from './demo-support';

export const DEMO_PIN = '1234';

/** Fills an empty account through the real commands, with `dayCount` days of bills up to now. */
export async function seedDemoOutlet(context: AccountContext, { dayCount = 60 } = {}): Promise<void> {
  const { database, services } = context;
  await setOwnerPin(context, DEMO_PIN);

  database.runTransaction(() => {
    createOutlet(context, {
      name: 'Kaveri Tiffin House',
      gstin: '33AAAAA0000A1Z9',
      gstScheme: 'regular',
      stateCode: '33',
      addressLines: ['12, Temple Street', 'Thanjavur 613001'],
      fssaiNumber: '12400000000001',
      packingChargePaise: 500,
      upiId: 'raseed.demo@example',
      receiptFooter: 'Thank you. Visit again!',
    });
    seedDemoMenu(context);
    seedDemoStock(context);
    seedDemoStaff(context, dayCount);
    createTables(context, { labelPrefix: 'T', tableCount: 8, seatCount: 4 });
    createTables(context, { labelPrefix: 'T', tableCount: 4, seatCount: 6 });

    const outlet = {
      items: listActiveMenu(database).items,
      tables: listTables(database),
      random: createDemoRandom(2627),
    };
    const stockRandom = createDemoRandom(55);
    const cashRandom = createDemoRandom(91);
    const today = getIndiaDate(services.clock.getTimeMs());
    for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo -= 1) {
      const date = addDays(today, -daysAgo);
      seedDemoStockDay(context, stockRandom, date);
      seedDemoBills(context, outlet, date);
      seedDemoCashDay(context, cashRandom, date);
    }
    seedDemoOpenOrders(context, outlet);
  });
}
