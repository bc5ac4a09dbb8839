import type { ReactElement } from 'react';

import { RootProviders } from '@/presentation/root/root-providers';
import { RootNavigator } from '@/presentation/session/root-navigator';
import { SessionProvider } from '@/presentation/session/session-provider';

export default function RootLayout(): ReactElement {
  return (
    <RootProviders>
      <SessionProvider>
        <RootNavigator />
      </SessionProvider>
    </RootProviders>
  );
}
