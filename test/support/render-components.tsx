import { act, userEvent } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { ServicesProvider } from '@/presentation/database/services-context';
import { RootProviders } from '@/presentation/root/root-providers';

import { createTestServices } from './test-services';

/** Renders `routes` inside the root providers, without the app's own screens or an account. */
export async function renderComponents(
  routes: Record<string, () => ReactElement>,
  services = createTestServices(),
) {
  const Layout = () => (
    <ServicesProvider value={services}>
      <RootProviders>
        <Stack screenOptions={{ headerShown: false }} />
      </RootProviders>
    </ServicesProvider>
  );
  renderRouter({ _layout: Layout, ...routes });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { services, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) };
}
