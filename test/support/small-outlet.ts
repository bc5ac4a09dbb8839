import type { AccountContext } from '@/core/database/account-context';
import { putRecord } from '@/core/database/records';
import type { LocalizedName } from '@/core/locale/language';
import { MEAL_TIMES } from '@/core/meal-times/meal-time-tables';
import { categories, type MenuItem, menuItems } from '@/core/menu/menu-tables';
import { createOutlet } from '@/core/outlet/outlet';
import { setOwnerPin } from '@/core/pin/owner-pin';
import { createTables } from '@/core/tables/table-commands';

export const OWNER_PIN = '1234';

const CATEGORY_NAMES: Record<string, LocalizedName> = {
  tiffin: { en: 'Tiffin', ta: 'டிபன்', hi: 'नाश्ता' },
  drinks: { en: 'Drinks', ta: 'பானங்கள்', hi: 'पेय' },
};

function defineItem(categoryId: string, names: LocalizedName, pricePaise: number | null): MenuItem {
  return {
    id: `item-${names.en?.toLowerCase().replaceAll(' ', '-')}`,
    categoryId,
    names,
    pricePaise,
    variations: [],
    gstRate: 5,
    hsnCode: null,
    mealTimes: [...MEAL_TIMES],
    isInStock: true,
    isArchived: false,
    sortOrder: 0,
  };
}

/** Each has 5% GST on top of its price, and is served at every meal time. */
export const ITEMS = {
  idli: defineItem('tiffin', { en: 'Idli', ta: 'இட்லி', hi: 'इडली' }, 4000),
  dosa: defineItem('tiffin', { en: 'Masala Dosa', ta: 'மசால் தோசை', hi: 'मसाला डोसा' }, 8000),
  vada: defineItem('tiffin', { en: 'Vada', ta: 'வடை', hi: 'वड़ा' }, 2000),
  tea: defineItem('drinks', { en: 'Tea', ta: 'டீ', hi: 'चाय' }, 1500),
  coffee: {
    ...defineItem('drinks', { en: 'Coffee', ta: 'காபி', hi: 'कॉफ़ी' }, null),
    variations: [
      { id: 'small', names: { en: 'Small', ta: 'சிறியது', hi: 'छोटा' }, pricePaise: 2000 },
      { id: 'large', names: { en: 'Large', ta: 'பெரியது', hi: 'बड़ा' }, pricePaise: 3000 },
    ],
  },
} satisfies Record<string, MenuItem>;

/** A GST-registered outlet in Tamil Nadu with `ITEMS`, tables T1 to T4 of 4 seats, and no orders. */
export async function seedSmallOutlet(context: AccountContext): Promise<void> {
  createOutlet(context, {
    name: 'Sample Bhavan',
    stateCode: '33',
    gstin: '33AAAAA0000A1Z9',
    gstScheme: 'regular',
    addressLines: ['12 Market Road', 'Madurai 625001'],
    upiId: 'sample@upi',
  });
  Object.entries(CATEGORY_NAMES).forEach(([id, names], sortOrder) =>
    putRecord(context, categories, { id, names, sortOrder, isArchived: false }),
  );
  Object.values(ITEMS).forEach((item, sortOrder) => putRecord(context, menuItems, { ...item, sortOrder }));
  createTables(context, { labelPrefix: 'T', tableCount: 4, seatCount: 4 });
  await setOwnerPin(context, OWNER_PIN);
}
