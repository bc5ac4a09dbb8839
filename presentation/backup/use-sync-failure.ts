import { ApiError, hasErrorCode, isUnauthorized } from '@/core/api/api-error';
import { CommandError } from '@/core/database/command-error';

import { useSyncStatus } from './sync-provider';

export type SyncFailure = 'unreachable' | 'signedOut' | 'server' | 'updateRequired' | 'storage';

export function classifyFailure(error: unknown): SyncFailure {
  if (hasErrorCode(error, 'unreachable')) return 'unreachable';
  if (isUnauthorized(error)) return 'signedOut';
  if (error instanceof ApiError) return 'server';
  return error instanceof CommandError ? 'updateRequired' : 'storage';
}

/** Why the last run failed, as a key of `backup:failures`. Null after a success. */
export function useSyncFailure(): SyncFailure | null {
  return useSyncStatus(({ error }) => error && classifyFailure(error));
}
