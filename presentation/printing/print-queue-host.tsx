import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { PrintFailure } from '@/core/printing/job-status';
import { PrintQueue } from '@/core/printing/print-queue';
import { retryJobs } from '@/core/printing/unprinted-jobs';
import { useAccountContext } from '@/presentation/database/account-context';
import { playErrorHaptic, showToast } from '@/presentation/theme';

import { PRINT_TOAST_ID, usePrint } from './use-print';

/** Runs the print queue while an account is open, and shows each failure with Retry. */
export function PrintQueueHost(): null {
  const context = useAccountContext();
  const print = usePrint();
  const { t } = useTranslation(['printing', 'common']);

  const showPrintFailure = useEffectEvent(({ code, jobIds }: PrintFailure) => {
    const isAccessFailure = code === 'bluetoothOff' || code === 'permissionDenied';
    playErrorHaptic();
    showToast(t(`errors.${isAccessFailure ? 'notConnected' : code}.title`), {
      id: PRINT_TOAST_ID,
      tone: 'error',
      description: isAccessFailure ? t(`errors.${code}.title`) : undefined,
      action: {
        label: t('common:actions.retry'),
        onPress: () => print(({ database }) => retryJobs(database, jobIds)),
      },
    });
  });

  useEffect(() => {
    const queue = new PrintQueue(context, (failure) => showPrintFailure(failure));
    return () => queue.stop();
  }, [context]);

  return null;
}
