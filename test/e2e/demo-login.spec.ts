import { eq } from 'drizzle-orm';

import { recordVersions } from '@/core/database/database-tables';
import { listTables } from '@/core/tables/table-commands';
import testLogins from '@/server/dev/test-logins.json';

import { expect, test } from './support/fixtures';
import { clickButton } from './support/page-actions';
import type { Phone } from './support/phone';

const SEEDING_TIMEOUT_MS = 150_000;

async function signInToDemo(phone: Phone) {
  const { page } = phone;
  await phone.open();
  await page.getByLabel('Mobile number').fill(testLogins.demo.phone);
  await clickButton(page, 'Send code');
  await page.getByLabel('6-digit code').fill(testLogins.demo.code);
  await expect(page.getByText('Kaveri Tiffin House')).toBeVisible({ timeout: SEEDING_TIMEOUT_MS });
}

function isBackupPending(phone: Phone) {
  return phone.runQuery(({ database }) =>
    Boolean(
      database.orm.select().from(recordVersions).where(eq(recordVersions.isDirty, true)).limit(1).get(),
    ),
  );
}

test(
  'creates the demo outlet once, and restores it in a second browser',
  { tag: '@slow' },
  async ({ phone, secondPhone }) => {
    test.slow();
    await signInToDemo(phone);
    await expect
      .poll(() => isBackupPending(phone), { timeout: SEEDING_TIMEOUT_MS, intervals: [5000] })
      .toBe(false);

    await signInToDemo(secondPhone);

    const tables = await phone.runQuery(({ database }) => listTables(database));
    expect(await secondPhone.runQuery(({ database }) => listTables(database))).toEqual(tables);
  },
);
