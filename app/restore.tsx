import type { ReactElement } from 'react';

import { RestoreScreen } from '@/presentation/backup/restore-screen';
import { SignedInProvider } from '@/presentation/session/signed-in-provider';

export default function RestoreRoute(): ReactElement {
  return (
    <SignedInProvider>
      <RestoreScreen />
    </SignedInProvider>
  );
}
