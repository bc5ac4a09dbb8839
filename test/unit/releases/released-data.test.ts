import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { getTableName } from 'drizzle-orm';

import { Database } from '@/core/database/database';
import { verifyOwnerPin } from '@/core/pin/owner-pin';
import { SYNCED_TABLES } from '@/core/sync/record-registry';
import { DEMO_PIN } from '@/dev/demo/seed-demo-outlet';
import { getAccountFigures } from '@/test/support/account-figures';
import { InMemoryServer } from '@/test/support/in-memory-server';
import { restorePhone, signInPhone } from '@/test/support/sync-phone';
import { createTestServices } from '@/test/support/test-services';

const RELEASES_DIRECTORY = join(__dirname, '../../fixtures/releases');

function listRecordKeys({ orm }) {
  return SYNCED_TABLES.flatMap((table) =>
    orm
      .select({ id: table.id })
      .from(table)
      .all()
      .map(({ id }) => `${getTableName(table)} ${id}`),
  ).sort();
}

describe.each(readdirSync(RELEASES_DIRECTORY))('the data of release %s', (version) => {
  const readFixture = (fileName) => readFileSync(join(RELEASES_DIRECTORY, version, fileName));
  const expectedFigures = JSON.parse(readFixture('figures.json'));
  const records = JSON.parse(gunzipSync(readFixture('records.json.gz')));
  const expectedKeys = records
    .filter(({ deleted }) => !deleted)
    .map(({ table, id }) => `${table} ${id}`)
    .sort();
  let openedDatabase;
  let restoredPhone;

  beforeAll(async () => {
    const { databaseFiles } = createTestServices();
    databaseFiles.importFiles({ 'account.db': gunzipSync(readFixture('account.db.gz')) });
    openedDatabase = new Database(await databaseFiles.openFile('account.db'));

    const server = new InMemoryServer();
    const { api } = (await signInPhone(server, 'A')).session;
    for (let offset = 0; offset < records.length; offset += 500)
      await api.pushRecords(records.slice(offset, offset + 500));
    restoredPhone = await restorePhone(server, 'B');
  });

  test('opens with every record', () => {
    expect(listRecordKeys(openedDatabase)).toEqual(expectedKeys);
  });

  test('opens with the same figures', () => {
    expect(getAccountFigures(openedDatabase)).toEqual(expectedFigures);
  });

  test('restores every record', () => {
    expect(listRecordKeys(restoredPhone.database)).toEqual(expectedKeys);
  });

  test('restores the same figures', () => {
    expect(getAccountFigures(restoredPhone.database)).toEqual(expectedFigures);
  });

  test('restores the owner PIN', async () => {
    expect(await verifyOwnerPin(restoredPhone.context, DEMO_PIN)).toMatchObject({ status: 'correct' });
  });
});
