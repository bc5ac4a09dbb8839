// The same tests run against the in-memory server and the real one, so that the two cannot drift apart.
import { expect, test } from '@playwright/test';
import { getAdapter } from 'axios';

import { createAccountApi } from '@/core/api/account-api';
import { verifyCode } from '@/core/api/auth-api';
import { createHttpClient } from '@/core/api/http-client';
import { InMemoryServer } from '@/test/support/in-memory-server';
import { loadSqlJs } from '@/test/support/sql-js';
import {
  createConnectedServices,
  dumpDatabase,
  receiveCode,
  restorePhone,
  saveBills,
  setUpPhone,
} from '@/test/support/sync-phone';

import { API_URL } from './support/environment';
import { createPhoneNumber } from './support/server-account';

const SERVERS = {
  'in-memory server': () => new InMemoryServer(),
  'real server': () => ({
    baseUrl: API_URL,
    handleRequest: (config) => getAdapter('http')({ ...config, proxy: false }),
  }),
};

function createRecord(id, fields = {}) {
  return { table: 'bills', id, updatedAt: 10, deleted: false, data: { id }, ...fields };
}

function listIds({ records }) {
  return records.map(({ id }) => id);
}

for (const [serverName, createServer] of Object.entries(SERVERS)) {
  test.describe(serverName, () => {
    let server, services, phone, api, credentials;

    async function registerDevice(fields = {}) {
      return verifyCode(services, { phone, code: await receiveCode(services, phone), ...fields });
    }

    test.beforeEach(async () => {
      await loadSqlJs();
      server = createServer();
      services = createConnectedServices(server, 'contract');
      phone = createPhoneNumber();
      credentials = await registerDevice({ deviceName: 'Counter' });
      api = createAccountApi(services, credentials.token);
    });

    test('gives each new device the next series', async () => {
      expect(credentials).toMatchObject({ isNew: true, billSeries: '' });
      expect(await registerDevice()).toMatchObject({
        isNew: false,
        billSeries: 'B',
        accountId: credentials.accountId,
      });
    });

    test('refuses a second code within 30 s', async () => {
      await receiveCode(services, phone);

      const request = createHttpClient(services).post('/auth/otp/request', { phone });

      await expect(request).rejects.toMatchObject({
        code: 'resend_too_soon',
        retryAfterSeconds: expect.any(Number),
      });
    });

    test('accepts a code once', async () => {
      const code = await receiveCode(services, phone);
      await verifyCode(services, { phone, code });

      await expect(verifyCode(services, { phone, code })).rejects.toMatchObject({ code: 'code_expired' });
    });

    test('locks a number after five wrong codes', async () => {
      const code = await receiveCode(services, phone);
      const wrongCode = code === '000000' ? '111111' : '000000';
      for (let attempt = 0; attempt < 5; attempt += 1) {
        await expect(verifyCode(services, { phone, code: wrongCode })).rejects.toMatchObject({
          code: 'code_incorrect',
        });
      }

      await expect(verifyCode(services, { phone, code })).rejects.toMatchObject({ code: 'phone_locked' });
    });

    test('lists the signed-in devices', async () => {
      await api.revokeDevice((await registerDevice()).deviceId);

      expect(await api.listDevices()).toMatchObject([
        { id: credentials.deviceId, name: 'Counter', isCurrent: true },
      ]);
    });

    test('gives a revoked device its series again, but not its token', async () => {
      await api.revokeDevice(credentials.deviceId);

      expect(await registerDevice({ deviceId: credentials.deviceId })).toMatchObject({ billSeries: '' });
      await expect(api.listDevices()).rejects.toMatchObject({ status: 401, code: 'device_revoked' });
    });

    test('makes a deleted account’s number new, with no records', async () => {
      await api.pushRecords([createRecord('a')]);

      await api.deleteAccount();

      await expect(api.deleteAccount()).rejects.toMatchObject({ status: 401, code: 'account_not_found' });
      const { isNew, token } = await registerDevice();
      expect(isNew).toBe(true);
      expect((await createAccountApi(services, token).pullRecords({})).records).toEqual([]);
    });

    test('returns data unchanged, in its key order', async () => {
      const record = createRecord('a', { data: { z: 'இட்லி \u0000 🍛', a: [1.5, null, true] } });
      await api.pushRecords([record]);

      const { records } = await api.pullRecords({});

      expect(JSON.stringify(records.map(({ data }) => data))).toBe(JSON.stringify([record.data]));
    });

    test('accepts a stale or equally old record without storing it', async () => {
      await api.pushRecords([createRecord('a'), createRecord('b')]);
      const { nextCursor } = await api.pullRecords({});

      const { accepted } = await api.pushRecords([
        createRecord('a', { updatedAt: 9 }),
        createRecord('b', { data: 1 }),
      ]);

      expect(accepted).toEqual(['a', 'b']);
      expect((await api.pullRecords({ since: nextCursor })).records).toEqual([]);
    });

    test('rejects a bad record alone', async () => {
      const records = [
        createRecord('a', { updatedAt: -1 }),
        createRecord('b', { data: 'x'.repeat(270_000) }),
        createRecord('c'),
      ];

      expect(await api.pushRecords(records)).toMatchObject({
        accepted: ['c'],
        rejected: [
          { id: 'a', code: 'invalid_record' },
          { id: 'b', code: 'record_too_large' },
        ],
      });
    });

    test('pages by change time, so a late or changed record is not skipped', async () => {
      await api.pushRecords(['a', 'b', 'c'].map((id) => createRecord(id)));
      const firstPage = await api.pullRecords({ limit: 2 });
      await api.pushRecords([createRecord('late', { updatedAt: 1 }), createRecord('a', { updatedAt: 11 })]);

      const secondPage = await api.pullRecords({ since: firstPage.nextCursor });

      expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
      expect([listIds(firstPage), listIds(secondPage)]).toEqual([
        ['a', 'b'],
        ['c', 'late', 'a'],
      ]);
    });

    test('pages newest first with before, and counts the rest', async () => {
      await api.pushRecords(['a', 'b', 'c'].map((id) => createRecord(id)));
      const { latestCursor } = await api.pullRecords({ limit: 1 });

      const firstPage = await api.pullRecords({ before: latestCursor + 1, limit: 2, includeCount: true });
      const secondPage = await api.pullRecords({ before: firstPage.nextCursor });

      expect([listIds(firstPage), listIds(secondPage)]).toEqual([['c', 'b'], ['a']]);
      expect([firstPage.remainingCount, secondPage.remainingCount]).toEqual([1, null]);
    });

    test('filters by table, omits old tombstones and moves the cursor past both', async () => {
      await api.pushRecords([
        createRecord('a'),
        createRecord('b', { table: 'orders' }),
        createRecord('c', { deleted: true, data: null }),
      ]);
      const { latestCursor } = await api.pullRecords({ limit: 1 });

      const page = await api.pullRecords({ tables: 'bills', tombstonesSince: latestCursor });

      expect(listIds(page)).toEqual(['a']);
      expect(page).toMatchObject({ nextCursor: latestCursor, tableNames: ['bills', 'orders'] });
    });

    test('lets two phones that sync at the same time converge', async () => {
      const phones = [await setUpPhone(server, phone), await restorePhone(server, 'B', phone)];

      await Promise.all(
        phones.map(async (syncPhone) => {
          for (let round = 0; round < 3; round += 1) {
            saveBills(syncPhone.context, 40);
            await syncPhone.runSync();
          }
        }),
      );
      for (const syncPhone of phones) await syncPhone.runSync();

      const [tablesA, tablesB] = phones.map(({ database }) => dumpDatabase(database));
      expect(tablesA.bills).toHaveLength(240);
      expect(tablesB).toEqual(tablesA);
    });
  });
}
