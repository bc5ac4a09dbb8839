import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Services } from '@/core/platform/services';
import { ServicesProvider } from '@/presentation/database/services-context';

const routes = require.context('../../app', true, /\.tsx$/);

/** The whole app. Each entry point mounts it with its own `services`. */
export function RootApp({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider value={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
