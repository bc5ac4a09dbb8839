import type { Services } from '@/core/platform/services';

import type { components } from './api-schema';
import { createHttpClient } from './http-client';

type Schemas = components['schemas'];

export type Credentials = Schemas['Session'];

export async function requestCode(services: Services, phoneNumber: string): Promise<void> {
  const body: Schemas['OtpRequest'] = { phone: phoneNumber };
  await createHttpClient(services).post('/auth/otp/request', body);
}

export async function verifyCode(services: Services, body: Schemas['OtpVerification']): Promise<Credentials> {
  return (await createHttpClient(services).post<Credentials>('/auth/otp/verify', body)).data;
}
