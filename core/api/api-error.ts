import { type AxiosError } from 'axios';

import type { components } from './api-schema';

type ErrorBody = components['schemas']['ApiError'];

/** The server's codes, `unreachable` for no response, and `unexpected_response` for a proxy's own error page. */
export type ApiErrorCode = ErrorBody['code'] | 'unreachable' | 'unexpected_response';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number | null;
  readonly retryAfterSeconds: number | null;

  constructor({ response, config, message }: AxiosError<Partial<ErrorBody> | undefined>) {
    super(`${config?.method?.toUpperCase()} ${config?.url} failed: ${response?.data?.message ?? message}`);
    this.name = 'ApiError';
    this.code = response ? (response.data?.code ?? 'unexpected_response') : 'unreachable';
    this.status = response?.status ?? null;
    this.retryAfterSeconds = Number(response?.headers['retry-after']) || null;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}
