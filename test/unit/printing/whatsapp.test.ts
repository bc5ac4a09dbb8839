import { formatReceiptText } from '@/core/whatsapp/receipt-text';
import { sendWhatsAppText } from '@/core/whatsapp/send-whatsapp';
import { getBillReceipt } from '@/test/support/printing-factories';
import { saveSampleBill } from '@/test/support/receipt-samples';
import { createTestServices } from '@/test/support/test-services';

const TEXT = 'Tea & Bun #1 + 5%\nடீ';

function formatSampleBill(language) {
  const { context, bill } = saveSampleBill(language);
  return formatReceiptText(getBillReceipt(context, bill));
}

test("opens the number's chat with the text intact", async () => {
  const services = createTestServices();

  await sendWhatsAppText(services, '9876543210', TEXT);

  const url = new URL(services.linkOpener.openedUrls[0]);
  expect(url.origin + url.pathname).toBe('https://wa.me/919876543210');
  expect([...url.searchParams]).toEqual([['text', TEXT]]);
});

test('opens the contact picker when there is no number', async () => {
  const services = createTestServices();

  await sendWhatsAppText(services, null, 'Tea 15');

  expect(services.linkOpener.openedUrls).toEqual(['whatsapp://send?text=Tea%2015']);
});

test('opens the share sheet when WhatsApp is missing', async () => {
  const services = createTestServices();
  services.linkOpener.isWhatsAppInstalled = false;

  await sendWhatsAppText(services, '9876543210', TEXT);

  expect(services.shareSheet.sharedTexts).toEqual([TEXT]);
  expect(services.linkOpener.openedUrls).toEqual([]);
});

test.each([
  ['en', 'Idli', 'Total'],
  ['ta', 'இட்லி', 'மொத்தம்'],
  ['hi', 'इडली', 'कुल'],
])('the text of a bill in %s has its lines and total in that language', (language, itemName, totalLabel) => {
  const text = formatSampleBill(language);

  expect(text).toContain(`${itemName}\n    2 × 40.00 = 80.00`);
  expect(text).toContain(`*${totalLabel}: ₹336.00*`);
});

test('the text of a bill with a QR code has no upi:// link', () => {
  expect(formatSampleBill('en')).not.toContain('upi://');
});
