import { fetchServerTimeMs } from '@/core/api/account-api';
import { ApiError, hasErrorCode, isUnauthorized } from '@/core/api/api-error';
import { CommandError } from '@/core/database/command-error';
import { isPinResetRecent } from '@/core/pin/pin-reset';
import type { Session } from '@/core/session/session';

import { isDeletionPending } from './pending-deletion';

export const DELETION_ERROR_CODES = ['offline', 'unconfirmed', 'signedOut', 'pinResetRecent'] as const;
type DeletionErrorCode = (typeof DELETION_ERROR_CODES)[number];

export function isConfirmationWord(text: string): boolean {
  return text.trim().toUpperCase() === 'DELETE';
}

async function getErrorCode({ context }: Session, error: ApiError): Promise<DeletionErrorCode> {
  if (isUnauthorized(error)) return 'signedOut';
  return (await context.services.connectivity.isOnline()) ? 'unconfirmed' : 'offline';
}

/** The caller has verified the owner PIN. Resolves once the server has no such account, and erases nothing here. */
export async function deleteServerAccount(session: Session): Promise<void> {
  const { api, context } = session;
  try {
    if (isPinResetRecent(context.database, await fetchServerTimeMs(api))) {
      throw new CommandError<DeletionErrorCode>('pinResetRecent', 'the PIN was reset within 24 hours');
    }
    isDeletionPending.setValue(context.database, true);
    await api.deleteAccount();
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (hasErrorCode(error, 'account_not_found')) return;
    throw new CommandError(await getErrorCode(session, error), error.message);
  }
}
