import { createContext, useContext } from 'react';

import type { AccountContext } from '@/core/database/account-context';

const ReactAccountContext = createContext<AccountContext | null>(null);

export const AccountProvider = ReactAccountContext.Provider;

export function useAccountContext(): AccountContext {
  const context = useContext(ReactAccountContext);
  if (!context) throw new Error('useAccountContext requires an AccountProvider ancestor');
  return context;
}
