import { type AxiosAdapter } from 'axios';
import { getTableName } from 'drizzle-orm';

import { requestCode } from '@/core/api/auth-api';
import { createHttpClient } from '@/core/api/http-client';
import { type Bill, bills } from '@/core/billing/bill-tables';
import { saveBill } from '@/core/billing/save-bill';
import type { AccountContext } from '@/core/database/account-context';
import type { Database } from '@/core/database/database';
import { stockDays } from '@/core/inventory/inventory-tables';
import { addItem } from '@/core/orders/add-item';
import { getCounterLocation } from '@/core/orders/store-order';
import type { Services } from '@/core/platform/services';
import { dailyTotals } from '@/core/sales/sales-tables';
import { resumeSession, type Session } from '@/core/session/session';
import { signIn, type SignInOptions } from '@/core/session/sign-in';
import { salaryMonths } from '@/core/staff/staff-tables';
import { SYNCED_TABLES } from '@/core/sync/record-registry';
import { runSync } from '@/core/sync/run-sync';

import { ITEMS, seedSmallOutlet } from './small-outlet';
import { TEST_IDENTITY } from './test-context';
import { createTestServices, type TestServices } from './test-services';

/** The in-memory server, or the real one with its development settings. */
interface TestServer {
  handleRequest: AxiosAdapter;
  baseUrl?: string;
}

export function createConnectedServices(server: TestServer, name: string): TestServices {
  const services = createTestServices({ seed: name });
  services.network.server = server.handleRequest;
  return Object.assign(services, { deviceName: name, apiBaseUrl: server.baseUrl ?? services.apiBaseUrl });
}

/** Requests a code, and reads it as the SMS would show it. */
export async function receiveCode(services: Services, phoneNumber: string): Promise<string> {
  await requestCode(services, phoneNumber);
  return (await createHttpClient(services).get(`/dev/otp/${phoneNumber}`)).data.code;
}

export function openParcelOrder(context: AccountContext, itemId = ITEMS.idli.id): string {
  return addItem(context, context.services.cryptography.createUuid(), getCounterLocation('parcel'), {
    itemId,
  }).id;
}

export function saveBills(context: AccountContext, billCount: number): Bill[] {
  return Array.from({ length: billCount }, () =>
    saveBill(context, openParcelOrder(context), { mode: 'cash' }),
  );
}

export function listBillNumbers({ database }: { database: Database }): string[] {
  return database.orm
    .select()
    .from(bills)
    .all()
    .map((bill) => bill.billNumber);
}

/** Every synced table and what is derived from them, in an order that does not depend on insertion. */
export function dumpDatabase({ orm }: Database): Record<string, unknown[]> {
  const { dimension, businessDate, key } = dailyTotals;
  return Object.fromEntries([
    ...SYNCED_TABLES.map((table) => [getTableName(table), orm.select().from(table).orderBy(table.id).all()]),
    [getTableName(dailyTotals), orm.select().from(dailyTotals).orderBy(dimension, businessDate, key).all()],
    [
      getTableName(stockDays),
      orm.select().from(stockDays).orderBy(stockDays.stockItemId, stockDays.date).all(),
    ],
    [
      getTableName(salaryMonths),
      orm.select().from(salaryMonths).orderBy(salaryMonths.staffId, salaryMonths.startDate).all(),
    ],
  ]);
}

/** A phone without screens, which syncs only when told to. */
class SyncPhone {
  readonly services: TestServices;
  session: Session;

  constructor(services: TestServices, session: Session) {
    this.services = services;
    this.session = session;
  }

  get context(): AccountContext {
    return this.session.context;
  }

  get database(): Database {
    return this.session.context.database;
  }

  runSync(): Promise<void> {
    return runSync(this.session);
  }

  async signInAgain(options?: SignInOptions): Promise<void> {
    const { phoneNumber } = this.context.identity;
    const code = await receiveCode(this.services, phoneNumber);
    this.session = await signIn(this.services, phoneNumber, code, {
      openDatabase: this.database,
      ...options,
    });
  }

  async restartApp(): Promise<void> {
    this.database.close();
    const session = await resumeSession(this.services);
    if (!session) throw new Error('the session did not survive the restart');
    this.session = session;
  }
}

/** A new installation after sign-in and before its restore. */
export async function signInPhone(
  server: TestServer,
  name: string,
  phoneNumber = TEST_IDENTITY.phoneNumber,
): Promise<SyncPhone> {
  const services = createConnectedServices(server, name);
  return new SyncPhone(
    services,
    await signIn(services, phoneNumber, await receiveCode(services, phoneNumber)),
  );
}

export async function restorePhone(
  server: TestServer,
  name: string,
  phoneNumber?: string,
): Promise<SyncPhone> {
  const phone = await signInPhone(server, name, phoneNumber);
  await phone.runSync();
  return phone;
}

/** The account's first phone, named A, with the small outlet backed up. */
export async function setUpPhone(server: TestServer, phoneNumber?: string): Promise<SyncPhone> {
  const phone = await restorePhone(server, 'A', phoneNumber);
  await seedSmallOutlet(phone.context);
  await phone.runSync();
  return phone;
}

/** Gives each of `phones` the changes of all the others. */
export async function syncPhones(phones: SyncPhone[]): Promise<void> {
  for (const phone of [...phones, ...phones.slice(0, -1)]) await phone.runSync();
}
