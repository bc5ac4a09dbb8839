import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import type { Database } from '@/core/database/database';
import { findOutlet } from '@/core/outlet/outlet';
import { useLiveQuery } from '@/presentation/database/use-live-query';

function hasOutlet(database: Database): boolean {
  return findOutlet(database) !== undefined;
}

/** Setup is the only screen without an outlet, and is unavailable with one. */
function OutletGuard({ routeName, children }: { routeName: string; children: ReactElement }): ReactElement {
  const isSetUp = useLiveQuery(hasOutlet);
  if (routeName === 'setup') return isSetUp ? <Redirect href="/" /> : children;
  return isSetUp ? children : <Redirect href="/setup" />;
}

/** `screenLayout` guards every route of the group, where `Stack.Protected` would need a list of them. */
export function AccountNavigator(): ReactElement {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <OutletGuard routeName={route.name}>{children}</OutletGuard>}
    />
  );
}
