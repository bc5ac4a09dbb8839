import { test as baseTest, expect } from '@playwright/test';

import { Phone } from './phone';

export { expect };

interface Fixtures {
  /** The phone that `page` shows. */
  phone: Phone;
  /** Another phone, with empty storage and the same phone number. */
  secondPhone: Phone;
}

async function usePhone(phone: Phone, use: (phone: Phone) => Promise<void>): Promise<void> {
  await phone.initialize();
  await use(phone);
  expect(phone.getUnexpectedErrors(), 'console errors').toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  phone: [({ page }, use) => usePhone(new Phone(page), use), { auto: true }],
  secondPhone: async ({ browser, phone }, use) => {
    const context = await browser.newContext();
    const secondPhone = new Phone(await context.newPage());
    secondPhone.phoneNumber = phone.phoneNumber;
    await usePhone(secondPhone, use);
    await context.close();
  },
});
