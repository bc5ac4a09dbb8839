import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/core/api/api-error';
import { CommandError } from '@/core/database/command-error';
import { useServices } from '@/presentation/database/services-context';
import { playErrorHaptic } from '@/presentation/theme';

import { getAuthErrorMessage } from './get-auth-error-message';

interface AuthRequest {
  /** Resolves to whether `request` ran and succeeded. Never rejects. */
  run(request: () => Promise<void>): Promise<boolean>;
  isRunning: boolean;
  errorMessage: string | undefined;
  clearError(): void;
}

/** Runs one sign-in call at a time, and keeps its failure for the screen to show beside the field. */
export function useAuthRequest(): AuthRequest {
  const { t } = useTranslation('auth');
  const { connectivity } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown; isOnline: boolean } | null>(null);
  const isLocked = useRef(false);

  async function run(request: () => Promise<void>): Promise<boolean> {
    if (isLocked.current) return false;
    isLocked.current = true;
    setIsRunning(true);
    setFailure(null);
    try {
      await request();
      return true;
    } catch (error) {
      // The user declined to erase a deleted account's records.
      if (error instanceof CommandError) return false;
      if (!(error instanceof ApiError)) console.error('Sign-in failed', error);
      playErrorHaptic();
      setFailure({ error, isOnline: await connectivity.isOnline() });
      return false;
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return {
    run,
    isRunning,
    errorMessage: failure ? getAuthErrorMessage(t, failure.error, failure.isOnline) : undefined,
    clearError: () => setFailure(null),
  };
}
