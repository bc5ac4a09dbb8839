import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Database } from '@/core/database/database';
import { INITIAL_HISTORY_RECORD_COUNT } from '@/core/sync/initial-restore';
import { getSyncProgress } from '@/core/sync/sync-progress';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useSessionState } from '@/presentation/session/session-context';
import {
  Button,
  EmptyState,
  ProgressBar,
  Screen,
  Text,
  useCommand,
  useTheme,
  Wordmark,
} from '@/presentation/theme';

import { useSyncScheduler, useSyncStatus } from './sync-provider';
import { type SyncFailure, useSyncFailure } from './use-sync-failure';

/** The state group has no known size, so it takes a fixed share of the bar. */
function getRestoreStep(database: Database): { step: 'connecting' | 'state' | 'bills'; progress: number } {
  const { databaseEpoch, stateCursor, restoreStartCursor, backfilledCount } = getSyncProgress(database);
  if (databaseEpoch === null) return { step: 'connecting', progress: 0.05 };
  if (stateCursor < restoreStartCursor) return { step: 'state', progress: 0.15 };
  return { step: 'bills', progress: 0.3 + (0.7 * backfilledCount) / INITIAL_HISTORY_RECORD_COUNT };
}

function RestoreProgress(): ReactElement {
  const { t } = useTranslation('backup');
  const { tw } = useTheme();
  const { step, progress } = useLiveQuery(getRestoreStep);
  return (
    <Screen>
      <View style={tw`w-full max-w-100 grow justify-center gap-4 self-center px-4`}>
        <View style={tw`items-center gap-6`}>
          <Wordmark size={48} />
          <Text role="heading" variant="title" align="center">
            {t('restore.title')}
          </Text>
        </View>
        <ProgressBar label={t('restore.title')} progress={progress} />
        <Text aria-live="polite" variant="secondary" color="muted" align="center">
          {t(`restore.steps.${step}`)}
        </Text>
      </View>
    </Screen>
  );
}

function RestoreFailure({ failure }: { failure: SyncFailure }): ReactElement {
  const { t } = useTranslation(['backup', 'common']);
  const router = useRouter();
  const scheduler = useSyncScheduler();
  const endSession = useCommand(useSessionState((state) => state.endSession));
  return (
    <Screen
      footer={
        <>
          {failure === 'signedOut' ? (
            <Button label={t('signInAgain.action')} onPress={() => router.push('/sign-in')} />
          ) : (
            <Button label={t('common:actions.retry')} icon="rotate-cw" onPress={() => scheduler.syncNow()} />
          )}
          <Button label={t('restore.useOtherNumber')} variant="text" onPress={endSession.run} />
        </>
      }
    >
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title={t('restore.failedTitle')}
        message={`${t(`failures.${failure}`)} ${t('restore.backupIsSafe')}`}
      />
    </Screen>
  );
}

export function RestoreScreen(): ReactElement {
  const failure = useSyncFailure();
  const isRunning = useSyncStatus((status) => status.isRunning);
  return failure && !isRunning ? <RestoreFailure failure={failure} /> : <RestoreProgress />;
}
