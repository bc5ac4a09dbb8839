import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { saveBill } from '@/core/billing/save-bill';
import { createLogo, updateOutlet } from '@/core/outlet/outlet';

import { createItem, createOrder, createOutletContext } from './billing-factories';

const ADDRESSES = {
  en: { name: 'Sample Bhavan', addressLines: ['12 Market Road', 'Madurai 625001'] },
  ta: { name: 'மாதிரி பவன்', addressLines: ['12 கடை வீதி, மதுரை 625001'] },
  hi: { name: 'नमूना भोजनालय', addressLines: ['12 बाज़ार रोड, चेन्नई 600001'] },
};

const DISHES = [
  [{ en: 'Idli', ta: 'இட்லி', hi: 'इडली' }, 4000, 2],
  [{ en: 'Ghee Roast Masala Dosa', ta: 'நெய் மசால் தோசை', hi: 'घी मसाला डोसा' }, 11000, 1],
  [{ en: 'Pongal', ta: 'பொங்கல்', hi: 'पोंगल' }, 5500, 1],
  [{ en: 'Filter Coffee', ta: 'ஃபில்டர் காபி', hi: 'फ़िल्टर कॉफ़ी' }, 2500, 3],
] as const;

/** An outlet with every optional receipt field, and the `createOrder` entries of four dishes. */
function createSampleOutlet(printLanguage) {
  const context = createOutletContext(
    {
      ...ADDRESSES[printLanguage],
      printLanguage,
      contactPhone: '9000000000',
      fssaiNumber: '10000000000000',
      upiId: 'sample@upi',
      printsUpiQrCode: true,
    },
    { billSeries: '' },
  );
  updateOutlet(context, {
    logoId: createLogo(context, readFileSync(join(__dirname, 'sample-logo.png'), 'base64')),
  });
  const entries = DISHES.map(([names, pricePaise, quantity]) => [
    createItem(context, names.en, pricePaise, { names }),
    quantity,
  ]);
  return { context, entries };
}

export function saveSampleBill(printLanguage) {
  const { context, entries } = createSampleOutlet(printLanguage);
  return { context, bill: saveBill(context, createOrder(context, entries).id, { mode: 'upi' }) };
}
