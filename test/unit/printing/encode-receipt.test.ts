import fc from 'fast-check';

import { setLineDetails } from '@/core/orders/edit-lines';
import { sendKot } from '@/core/orders/kot';
import { encodeReceipt } from '@/core/printing/encode-receipt';
import { createKotReceipt } from '@/core/receipts/kot-receipt';
import { createDocument, createPairRow, createTextRow } from '@/core/receipts/receipt-rows';
import { getSlipText } from '@/dev/printer/decode-escpos';
import {
  createBill,
  createItem,
  createOrder,
  createOutletContext,
  createTable,
  getTableLocation,
} from '@/test/support/billing-factories';
import { getBillReceipt, printDocument } from '@/test/support/printing-factories';
import { saveSampleBill } from '@/test/support/receipt-samples';
import { matchesReferenceImage } from '@/test/support/slip-images';

function printItemBill(name, pricePaise = 4000, quantity = 1, settings = {}) {
  const context = createOutletContext();
  const bill = createBill(context, [[createItem(context, name, pricePaise), quantity]]);
  return printDocument(context, getBillReceipt(context, bill), settings);
}

test.each(['en', 'ta', 'hi'])('the %s bill prints as the picture in the manual', async (language) => {
  const { context, bill } = saveSampleBill(language);

  const slip = await printDocument(context, getBillReceipt(context, bill));

  expect(await matchesReferenceImage(slip, `docs/images/receipt-${language}.png`)).toBe(true);
});

test('an ASCII job has the reset, its text, the feed and the cut, and does not load Skia', async () => {
  const loadSkia = jest.fn();

  const bytes = await encodeReceipt(createDocument('en', [createTextRow('₹5')]), {
    paperWidthMm: 58,
    loadSkia,
  });

  expect(Buffer.from(bytes).toString('latin1')).toBe('\x1b@\x1c.\x1ba\x00Rs.5\n\n\n\n\n\x1dV\x01');
  expect(loadSkia).not.toHaveBeenCalled();
});

test('ESC and GS in an item name print as text', async () => {
  const slip = await printItemBill('Tea\x1b@\x1dV1');

  expect(getSlipText(slip)).toContain('Tea @ V1');
  expect(slip).toEqual(await printItemBill('Tea @ V1'));
});

test('a name that is not ASCII is a bitmap on an English bill', async () => {
  const slip = await printItemBill('Café');

  expect(getSlipText(slip)).not.toContain('Caf');
  expect(slip.some(({ type }) => type === 'band')).toBe(true);
});

test('a long name wraps in its column while the amount stays on the right', async () => {
  const lines = getSlipText(await printItemBill('Paneer Butter Masala Dosa', 9000)).split('\n');

  const index = lines.findIndex((line) => line.startsWith('Paneer'));
  expect(lines.slice(index, index + 2)).toEqual(['Paneer Butter     1 90.00  90.00', 'Masala Dosa']);
});

test.each([58, 80])('the largest amounts print whole on %i mm paper', async (paperWidthMm) => {
  const text = getSlipText(await printItemBill('Feast', 9_999_999_99, 999, { paperWidthMm }));

  expect(text).toContain('9,98,99,99,990.01');
  expect(text).toContain('99,99,999.99');
  expect(text).toContain('Rs.10,48,94,99,990.00');
});

test('no ASCII pair overflows the paper or loses a character', async () => {
  const context = createOutletContext();
  const text = fc.string({ unit: 'grapheme-ascii', maxLength: 70, size: 'max' });
  const sortCharacters = (value) => [...value.replace(/\s/g, '')].sort();

  await fc.assert(
    fc.asyncProperty(text, text, fc.constantFrom('regular', 'huge'), async (label, value, emphasis) => {
      const slip = await printDocument(
        context,
        createDocument('en', [createPairRow(label, value, emphasis)]),
      );
      expect(slip.filter((line) => line.text.length > (line.printMode & 0x20 ? 16 : 32))).toEqual([]);
      expect(sortCharacters(getSlipText(slip))).toEqual(sortCharacters(label + value));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a KOT has its table, quantity and name at double size, with seats and notes', async () => {
  const context = createOutletContext();
  const order = createOrder(
    context,
    [[createItem(context), 2]],
    getTableLocation(createTable(context), [1, 2]),
  );
  setLineDetails(context, order.id, order.lines[0].id, { note: 'No chutney', seatNumber: 2 });

  const slip = await printDocument(context, createKotReceipt(sendKot(context, order.id), 'en'));

  expect(slip.filter(({ printMode }) => printMode === 0x38).map(({ text }) => text)).toEqual([
    'Table T1',
    '2 Idli',
  ]);
  expect(getSlipText(slip)).toMatch(/Seats 1-2[^]*> No chutney\s+Seat 2/);
});

test('a cancellation ticket has a heading and negative quantities', async () => {
  const context = createOutletContext();
  const ticket = sendKot(context, createOrder(context, [[createItem(context), 2]]).id);

  const slip = await printDocument(context, createKotReceipt({ ...ticket, kind: 'cancellation' }, 'en'));

  expect(getSlipText(slip)).toMatch(/CANCEL\n[^]*-2 Idli/);
});

test('a word too long for double width prints whole at double height', async () => {
  const document = createDocument('en', [
    createTextRow('Thiruvananthapuram', 'huge'),
    { type: 'ticketItem', quantity: '2', name: 'Kuzhipaniyarams', details: [] },
  ]);

  const slip = await printDocument(createOutletContext(), document);

  expect(slip.slice(0, 2)).toMatchObject([
    { text: 'Thiruvananthapuram', printMode: 0x18 },
    { text: '2   Kuzhipaniyarams', printMode: 0x18 },
  ]);
});

test('emoji are left out of a printed line', async () => {
  const slip = await printDocument(
    createOutletContext(),
    createDocument('en', [createTextRow('Thank you 🙏❤️')]),
  );

  expect(slip[0].text).toBe('Thank you');
});
