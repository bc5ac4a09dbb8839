import { randomInt } from 'node:crypto';

import axios from 'axios';

import type { Registration } from '@/test/support/test-account';

import { API_URL } from './environment';

const server = axios.create({ baseURL: API_URL, proxy: false });

/** Starts with 7, so it is never a test login. */
export function createPhoneNumber(): string {
  return String(randomInt(7_000_000_000, 8_000_000_000));
}

export async function getSignInCode(phoneNumber: string): Promise<string> {
  return (await server.get(`/dev/otp/${phoneNumber}`)).data.code;
}

/** Signs in through the real server, which registers a new device. */
export async function registerDevice(phoneNumber: string): Promise<Registration> {
  await server.post('/auth/otp/request', { phone: phoneNumber });
  const code = await getSignInCode(phoneNumber);
  return (await server.post('/auth/otp/verify', { phone: phoneNumber, code, deviceName: 'Test phone' })).data;
}
