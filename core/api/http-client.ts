import axios, { type AxiosInstance, isAxiosError } from 'axios';

import type { Services } from '@/core/platform/services';

import { ApiError } from './api-error';

const TIMEOUT_MS = 20_000;

/** A failed request rejects with an `ApiError`, which holds neither the token nor the request body. */
export function createHttpClient({ apiBaseUrl, httpAdapter }: Services, token?: string): AxiosInstance {
  const client = axios.create({
    baseURL: apiBaseUrl,
    adapter: httpAdapter,
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError(error) ? new ApiError(error) : error;
  });
  return client;
}
