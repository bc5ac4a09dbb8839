import { useCallback, useLayoutEffect, useRef, useState } from 'react';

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
}

interface Command<Parameters extends unknown[]> {
  /** Resolves to whether the command ran and succeeded. Never rejects. */
  run: (...parameters: Parameters) => Promise<boolean>;
  isRunning: boolean;
}

/** Runs a command for a control: one call at a time, with any failure shown to the user. */
export function useCommand<Parameters extends unknown[]>(
  command: (...parameters: Parameters) => unknown,
  options: CommandOptions = {},
): Command<Parameters> {
  const language = useLanguage();
  const [isRunning, setIsRunning] = useState(false);
  const isLocked = useRef(false);
  const latest = useRef({ command, options, language });

  useLayoutEffect(() => {
    latest.current = { command, options, language };
  });

  const run = useCallback(async (...parameters: Parameters): Promise<boolean> => {
    if (isLocked.current) return false;
    isLocked.current = true;
    clearSheetFailure();
    try {
      const result = latest.current.command(...parameters);
      if (result instanceof Promise) setIsRunning(true);
      await result;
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
