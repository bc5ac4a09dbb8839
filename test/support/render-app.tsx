import { act, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { Dimensions } from 'react-native';

import { SCREEN_SIZES, type ScreenSizeName } from '@/dev/preview/screen-sizes';
import { ServicesProvider } from '@/presentation/database/services-context';

import { type AccountOptions, createTestAccount } from './test-account';
import { TEST_IDENTITY } from './test-context';
import { createTestServices, type TestServices } from './test-services';

interface RenderOptions {
  services?: TestServices;
  screenSize?: ScreenSizeName;
}

/** Launches the app with whatever `services` has stored. With new services, nobody is signed in. */
export async function launchApp({
  services = createTestServices(),
  screenSize = 'phone',
  path = '/',
}: RenderOptions & { path?: string } = {}) {
  const size = { ...SCREEN_SIZES[screenSize], scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesProvider value={services}>{children}</ServicesProvider>
  );
  const router = renderRouter('./app', { initialUrl: path, wrapper });
  // The fonts and the stored session load asynchronously.
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { services, router, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) };
}

/** Launches the app signed in. `context` reads the same database file as the app. */
export async function renderApp<Result = undefined>({
  services = createTestServices(),
  screenSize,
  ...accountOptions
}: RenderOptions & AccountOptions<Result> = {}) {
  const registration = { ...TEST_IDENTITY, billSeries: '', token: 'test-token' };
  const account = await createTestAccount(services, TEST_IDENTITY.phoneNumber, registration, accountOptions);
  const app = await launchApp({ services, screenSize, path: account.path });
  return { ...app, context: account.context, result: account.result };
}
