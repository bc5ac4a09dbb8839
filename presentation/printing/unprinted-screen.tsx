import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  discardJobs,
  findLastFailureCode,
  listUnprintedJobs,
  retryJobs,
} from '@/core/printing/unprinted-jobs';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  Text,
  useCommand,
  useConfirm,
  useTheme,
  VirtualList,
} from '@/presentation/theme';

import { FailureBanner } from './failure-banner';
import { UnprintedJobCard } from './unprinted-job-card';
import { useRequirePrinter } from './use-print';

export function UnprintedScreen(): ReactElement {
  const { database } = useAccountContext();
  const { tw } = useTheme();
  const { t } = useTranslation(['printing', 'common']);
  const confirm = useConfirm();
  const requirePrinter = useRequirePrinter();
  const jobs = useLiveQuery(listUnprintedJobs);
  const failureCode = useLiveQuery(findLastFailureCode);
  const failedJobIds = jobs.filter(({ status }) => status === 'failed').map(({ id }) => id);
  const hasSeveralFailures = failedJobIds.length > 1;

  const retry = useCommand((jobIds: number[]) => requirePrinter() && retryJobs(database, jobIds));
  const discard = useCommand(async (jobIds: number[]) => {
    const isConfirmed = await confirm({
      title: t('unprinted.discardTitle', { count: jobIds.length }),
      message: t('unprinted.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discardJobs(database, jobIds);
  });

  return (
    <Screen
      title={t('unprinted.title')}
      isScrollable={jobs.length === 0}
      isPadded={false}
      actions={
        <>
          {hasSeveralFailures && (
            <IconButton
              icon="trash-2"
              label={t('unprinted.discardAll')}
              onPress={() => discard.run(failedJobIds)}
            />
          )}
          <IconButton
            icon="settings"
            label={t('unprinted.printerSettings')}
            onPress={() => router.navigate('/more/printer')}
          />
        </>
      }
      footer={
        hasSeveralFailures && (
          <Button label={t('unprinted.retryAll')} icon="printer" onPress={() => retry.run(failedJobIds)} />
        )
      }
    >
      {jobs.length === 0 ? (
        <EmptyState
          icon="printer-check"
          title={t('unprinted.emptyTitle')}
          message={t('unprinted.emptyMessage')}
        />
      ) : (
        <VirtualList
          // Lets a hardware keyboard scroll jobs that are printing, which hold no control.
          tabIndex={0}
          data={jobs}
          keyExtractor={({ id }) => String(id)}
          contentContainerStyle={tw`px-4 pb-4`}
          ListHeaderComponent={failureCode && <FailureBanner code={failureCode} />}
          ListFooterComponent={
            failedJobIds.length > 0 ? (
              <Text variant="secondary" color="muted" align="center" style={tw`px-4 pt-4`}>
                {t('unprinted.hint')}
              </Text>
            ) : null
          }
          renderItem={({ item }) => (
            <UnprintedJobCard
              job={item}
              onRetry={() => retry.run([item.id])}
              onDiscard={() => discard.run([item.id])}
            />
          )}
        />
      )}
    </Screen>
  );
}
