import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { RootProviders } from '@/presentation/root/root-providers';

export default function RootLayout(): ReactElement {
  return (
    <RootProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </RootProviders>
  );
}
