import { randomUUID } from 'node:crypto';

import type { Credentials } from '@/core/api/auth-api';

import { Refusal, type ServerState, type StoredAccount, type StoredDevice } from './server-state';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const BILL_SERIES = [
  '',
  ...LETTERS.slice(1),
  ...LETTERS.flatMap((first) => LETTERS.map((second) => first + second)),
];

interface Caller {
  account: StoredAccount;
  device: StoredDevice;
}

export function registerDevice(
  state: ServerState,
  { phone, deviceId, deviceName = '' }: { phone: string; deviceId?: string; deviceName?: string },
  timeMs: number,
): Credentials {
  let account = state.accounts.find((candidate) => candidate.phone === phone);
  const isNew = !account;
  if (!account) {
    account = {
      id: randomUUID(),
      phone,
      nextSeriesIndex: 0,
      lastChangeTime: 0,
      devices: [],
      records: new Map(),
    };
    state.accounts.push(account);
  }

  let device = account.devices.find(({ id }) => id === deviceId);
  if (!device) {
    const seriesIndex = Math.max(account.nextSeriesIndex, deviceId ? state.skippedSeriesCount : 0);
    const series = BILL_SERIES[seriesIndex];
    if (series === undefined) throw new Refusal(409, 'series_exhausted');
    device = { id: randomUUID(), name: deviceName, series, createdAt: timeMs, sessionId: null };
    account.nextSeriesIndex = seriesIndex + 1;
    account.devices.push(device);
  }
  device.sessionId ??= randomUUID();
  const token = `${account.id}.${device.sessionId}`;
  return { token, isNew, accountId: account.id, deviceId: device.id, billSeries: device.series };
}

export function authenticateCaller(state: ServerState, authorization: unknown): Caller {
  const [, accountId, sessionId] = /^Bearer (.+)\.(.+)$/.exec(String(authorization)) ?? [];
  if (!sessionId) throw new Refusal(401, authorization ? 'token_invalid' : 'token_missing');
  const account = state.accounts.find(({ id }) => id === accountId);
  if (!account) throw new Refusal(401, 'account_not_found');
  const device = account.devices.find((candidate) => candidate.sessionId === sessionId);
  if (!device) throw new Refusal(401, 'device_revoked');
  return { account, device };
}

export function listDevices({ account, device: currentDevice }: Caller): unknown[] {
  return account.devices
    .filter(({ sessionId }) => sessionId !== null)
    .map(({ id, name, series, createdAt }) => ({
      id,
      name,
      series,
      createdAt,
      lastSeenAt: createdAt,
      isCurrent: id === currentDevice.id,
    }));
}

export function revokeDevice(account: StoredAccount, deviceId: string): void {
  const device = account.devices.find(({ id }) => id === deviceId);
  if (!device) throw new Refusal(404, 'not_found');
  device.sessionId = null;
}
