import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { CommandError } from '@/core/database/command-error';
import { findTranslation, getTranslator } from '@/locales';
import { useLanguage } from '@/presentation/i18n';

import { playErrorHaptic } from '../haptics';
import { clearSheetFailure, showFailure } from '../overlays/show-failure';

interface CommandOptions {
  /** Translates the code of a CommandError. The fallback is `common:commandErrors.<code>`. */
  getErrorMessage?: (code: string) => string | undefined;
  /** Replaces the generic "Could not save" message. */
  failureMessage?: string;
  /** Counts every call, for a control that is meant to be tapped in quick succession. */
  isRepeatable?: boolean;
}

const DOUBLE_TAP_WINDOW_MS = 400;

interface Command<Parameters extends unknown[]> {
  /** Resolves to whether the command ran and succeeded. Never rejects. */
  run: (...parameters: Parameters) => Promise<boolean>;
  isRunning: boolean;
}

/**
 * Runs a command for a control and shows any failure to the user. A call is ignored as a double tap while
 * the command runs, and just after it has succeeded with an equal first parameter.
 */
export function useCommand<Parameters extends unknown[]>(
  command: (...parameters: Parameters) => unknown,
  options: CommandOptions = {},
): Command<Parameters> {
  const language = useLanguage();
  const [isRunning, setIsRunning] = useState(false);
  const isLocked = useRef(false);
  const recentSuccess = useRef<{ input: unknown } | null>(null);
  const latest = useRef({ command, options, language });

  useLayoutEffect(() => {
    latest.current = { command, options, language };
  });

  const run = useCallback(async (...parameters: Parameters): Promise<boolean> => {
    const call = { input: parameters[0] };
    const isRepeat = recentSuccess.current !== null && shallow(recentSuccess.current.input, call.input);
    if ((isLocked.current || isRepeat) && !latest.current.options.isRepeatable) return false;
    isLocked.current = true;
    clearSheetFailure();
    try {
      const result = latest.current.command(...parameters);
      if (result instanceof Promise) setIsRunning(true);
      await result;
      recentSuccess.current = call;
      setTimeout(() => {
        if (recentSuccess.current === call) recentSuccess.current = null;
      }, DOUBLE_TAP_WINDOW_MS);
      return true;
    } catch (error) {
      const {
        options: { getErrorMessage, failureMessage },
        language,
      } = latest.current;
      const isRefusal = error instanceof CommandError;
      if (!isRefusal) console.error(error);
      const refusalMessage = isRefusal
        ? (getErrorMessage?.(error.code) ?? findTranslation(language, `common:commandErrors.${error.code}`))
        : undefined;
      playErrorHaptic();
      showFailure(refusalMessage ?? failureMessage ?? getTranslator(language, 'common')('errors.saveFailed'));
      return false;
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }, []);

  return { run, isRunning };
}
