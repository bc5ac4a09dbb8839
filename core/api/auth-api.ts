import type { Services } from '@/core/platform/services';

import { hasErrorCode } from './api-error';
import type { components } from './api-schema';
import { createHttpClient } from './http-client';

type Schemas = components['schemas'];

export type Credentials = Schemas['Session'];

/** Also resolves when a code was sent within the last 30 s, because that code is still valid. */
export async function requestCode(services: Services, phoneNumber: string): Promise<void> {
  const body: Schemas['OtpRequest'] = { phone: phoneNumber };
  try {
    await createHttpClient(services).post('/auth/otp/request', body);
  } catch (error) {
    if (!hasErrorCode(error, 'resend_too_soon')) throw error;
  }
}

export async function verifyCode(services: Services, body: Schemas['OtpVerification']): Promise<Credentials> {
  return (await createHttpClient(services).post<Credentials>('/auth/otp/verify', body)).data;
}
