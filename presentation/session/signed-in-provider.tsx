import type { PropsWithChildren, ReactElement } from 'react';

import { AccountProvider } from '@/presentation/database/account-context';

import { useSessionState } from './session-context';

/** Provides the session's `AccountContext`. Another account remounts `children`, so no state carries over. */
export function SignedInProvider({ children }: PropsWithChildren): ReactElement | null {
  const context = useSessionState((state) => state.session?.context);
  if (!context) return null;
  return (
    <AccountProvider key={context.identity.phoneNumber} value={context}>
      {children}
    </AccountProvider>
  );
}
