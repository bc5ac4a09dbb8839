import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { revokeThisDevice } from '@/core/account/sign-out';
import { countPendingRecords } from '@/core/sync/pending-records';
import { usePinPrompt } from '@/presentation/pin';
import { useSessionState } from '@/presentation/session/session-context';
import { Button, useCommand, useConfirm } from '@/presentation/theme';

import { useSyncScheduler } from './sync-provider';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('backup');
  const scheduler = useSyncScheduler();
  const endSession = useSessionState((state) => state.endSession);
  const confirm = useConfirm();
  const requestPin = usePinPrompt();
  const { database, services } = scheduler.session.context;

  const signOut = useCommand(() =>
    scheduler.pauseDuring(async () => {
      await revokeThisDevice(scheduler.session);
      await endSession();
    }),
  );

  async function requestSignOut(): Promise<void> {
    const pendingCount = countPendingRecords(database);
    const isConfirmed = await confirm({
      title: t('signOut.thisTitle'),
      message:
        pendingCount > 0 ? t('signOut.pendingMessage', { count: pendingCount }) : t('signOut.thisMessage'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed && (await requestPin('deviceSignOut', services.deviceName))) await signOut.run();
  }

  return (
    <Button
      label={t('signOut.thisPhone')}
      icon="log-out"
      variant="outline"
      isLoading={signOut.isRunning}
      onPress={requestSignOut}
    />
  );
}
