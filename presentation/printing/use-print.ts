import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { AccountContext } from '@/core/database/account-context';
import { findPairedPrinter } from '@/core/printing/print-settings';
import { useAccountContext } from '@/presentation/database/account-context';
import { showToast, useCommand } from '@/presentation/theme';

/** Shared by every printing toast, so that a job's failure replaces its "Printing…". */
export const PRINT_TOAST_ID = 'printing';

/** Returns a function that reports whether a printer is paired, and offers "Set up printer" if none is. */
export function useRequirePrinter(): () => boolean {
  const { database } = useAccountContext();
  const { t } = useTranslation('printing');
  return () => {
    if (findPairedPrinter(database) !== null) return true;
    showToast(t('errors.notConnected.title'), {
      id: PRINT_TOAST_ID,
      tone: 'warning',
      action: { label: t('setUp'), onPress: () => router.navigate('/more/printer') },
    });
    return false;
  };
}

/** For a Print button whose only effect is `queueJob`. Resolves to false if `queueJob` throws. */
export function usePrint(): (queueJob: (context: AccountContext) => void) => Promise<boolean> {
  const context = useAccountContext();
  const requirePrinter = useRequirePrinter();
  const { t } = useTranslation('printing');
  return useCommand((queueJob: (context: AccountContext) => void) => {
    if (!requirePrinter()) return;
    queueJob(context);
    showToast(t('printing'), { id: PRINT_TOAST_ID, tone: 'info' });
  }).run;
}
