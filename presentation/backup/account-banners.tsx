import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Database } from '@/core/database/database';
import { getSyncProgress } from '@/core/sync/sync-progress';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useSessionState } from '@/presentation/session/session-context';
import { Banner } from '@/presentation/theme';

function isUpdateRequired(database: Database): boolean {
  return getSyncProgress(database).isUpdateRequired;
}

/** "Sign in again" and "Update Raseed", each only when it applies. Neither blocks billing. */
export function AccountBanners(): ReactElement {
  const { t } = useTranslation('backup');
  const router = useRouter();
  const isTokenRejected = useSessionState((state) => state.isTokenRejected);
  const needsUpdate = useLiveQuery(isUpdateRequired);
  return (
    <>
      {isTokenRejected && (
        <Banner
          tone="warning"
          message={t('signInAgain.message')}
          action={{ label: t('signInAgain.action'), onPress: () => router.push('/sign-in') }}
        />
      )}
      {needsUpdate && <Banner icon="download" title={t('update.title')} message={t('update.message')} />}
    </>
  );
}
