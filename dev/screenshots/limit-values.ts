import { MAX_LINE_QUANTITY } from '@/core/billing/calculate-bill';
import { saveBill } from '@/core/billing/save-bill';
import type { AccountContext } from '@/core/database/account-context';
import { putRecord } from '@/core/database/records';
import { categories, type MenuItem, menuItems } from '@/core/menu/menu-tables';
import { addItem } from '@/core/orders/add-item';
import { setLineDetails, setLineQuantity } from '@/core/orders/edit-lines';
import { requestPayment, setCustomer } from '@/core/orders/edit-order';
import { sendKot } from '@/core/orders/kot';
import { getCounterLocation, type OrderLocation } from '@/core/orders/store-order';
import { listSeats } from '@/core/orders/table-status';
import { diningTables } from '@/core/tables/dining-tables';
import { MAX_SEAT_COUNT } from '@/core/tables/table-commands';
import { ITEMS } from '@/test/support/small-outlet';

export const LONG_TABLE_LABEL = 'Mezzanine AC 101';

const CATEGORY = {
  id: 'banquet',
  names: {
    en: 'Chettinad and Hyderabadi Weekend Family Specials',
    ta: 'செட்டிநாடு மற்றும் ஹைதராபாத் வார இறுதி குடும்ப ஸ்பெஷல்',
    hi: 'चेट्टिनाड और हैदराबादी वीकेंड फ़ैमिली स्पेशल व्यंजन',
  },
  sortOrder: -1,
  isArchived: false,
};

export const LONG_ITEM: MenuItem = {
  ...ITEMS.idli,
  id: 'item-biryani',
  categoryId: CATEGORY.id,
  names: {
    en: 'Thalappakatti Seeraga Samba Mutton Biryani Family Pack with Raita and Salna',
    ta: 'தலப்பாக்கட்டி சீரக சம்பா மட்டன் பிரியாணி குடும்ப பேக், தயிர் பச்சடி, சால்னாவுடன்',
    hi: 'थलप्पाकट्टी जीरा सांबा मटन बिरयानी फ़ैमिली पैक, रायता और सालन के साथ',
  },
  pricePaise: 1_249_50,
};

const BUFFET_ITEM: MenuItem = {
  ...LONG_ITEM,
  id: 'item-buffet',
  names: { en: 'Wedding Buffet', ta: 'கல்யாண விருந்து', hi: 'शादी की दावत' },
  pricePaise: null,
  sortOrder: 1,
  variations: [
    {
      id: 'hundred',
      names: { en: 'For 100 guests', ta: '100 பேருக்கு', hi: '100 लोगों के लिए' },
      pricePaise: 45_000_00,
    },
    {
      id: 'thousand',
      names: { en: 'For 1,000 guests', ta: '1,000 பேருக்கு', hi: '1,000 लोगों के लिए' },
      pricePaise: 4_25_000_00,
    },
  ],
};

function createLargeOrder(context: AccountContext, orderId: string, location: OrderLocation): void {
  for (const { id: itemId } of [LONG_ITEM, ITEMS.idli]) {
    const line = addItem(context, orderId, location, { itemId }).lines.at(-1)!;
    setLineQuantity(context, orderId, line.id, MAX_LINE_QUANTITY);
    setLineDetails(context, orderId, line.id, {
      note: 'Less spicy, no onion or garlic, and pack the gravy separately',
      seatNumber: location.seats.at(-1) ?? null,
    });
  }
  setCustomer(context, orderId, {
    customerName: 'Sri Venkateswara Cooperative Spinning Mills Employees Welfare Association',
    customerPhone: '9876543210',
  });
}

/** Adds long names, 20 seats, quantities of 999 and amounts in lakhs to the small outlet. Opens `table-order` and `parcel-order`. */
export function seedLimitValues(context: AccountContext): void {
  putRecord(context, categories, CATEGORY);
  for (const item of [LONG_ITEM, BUFFET_ITEM]) putRecord(context, menuItems, item);
  [LONG_TABLE_LABEL, 'Conservatory 12', 'மொட்டை மாடி 12'].forEach((label, index) => {
    const table = { id: `hall-${index}`, label, seatCount: MAX_SEAT_COUNT, sortOrder: index - 3 };
    putRecord(context, diningTables, table);
    const seats = listSeats(table).filter((seat) => seat % 7 !== 0);
    const orderId = index === 0 ? 'table-order' : `hall-order-${index}`;
    createLargeOrder(context, orderId, { orderType: 'dine', tableId: table.id, tableLabel: label, seats });
  });
  sendKot(context, 'table-order');
  requestPayment(context, 'hall-order-1');
  saveBill(context, 'hall-order-2', { mode: 'card' });
  for (const orderId of ['paid-order', 'parcel-order']) {
    createLargeOrder(context, orderId, getCounterLocation('parcel'));
  }
  saveBill(context, 'paid-order', { mode: 'cash' });
}
