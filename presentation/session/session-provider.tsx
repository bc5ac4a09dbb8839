import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SyncProvider } from '@/presentation/backup/sync-provider';
import { useServices } from '@/presentation/database/services-context';
import { ErrorState, Screen } from '@/presentation/theme';

import { SessionStoreContext } from './session-context';
import { createSessionStore } from './session-store';

/** Renders `children` once the stored session is open, so that the route guards never see a loading state. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement | null {
  const { t } = useTranslation('auth');
  const services = useServices();
  const [store] = useState(() => createSessionStore(services));
  const loadStatus = useStore(store, (state) => state.loadStatus);
  const loadSession = useStore(store, (state) => state.loadSession);

  useEffect(() => {
    void loadSession();
  }, [loadSession]);

  if (loadStatus === 'loading') return null;
  if (loadStatus === 'failed') {
    return (
      <Screen>
        <ErrorState title={t('openFailed.title')} message={t('openFailed.message')} onRetry={loadSession} />
      </Screen>
    );
  }
  return (
    <SessionStoreContext value={store}>
      <SyncProvider>{children}</SyncProvider>
    </SessionStoreContext>
  );
}
