import { screen } from '@testing-library/react-native';

import { getTranslator } from '@/locales';
import { renderApp } from '@/test/support/render-app';

test('shows the not-found screen for an unknown route', async () => {
  await renderApp({ path: '/no-such-route' });

  expect(await screen.findByText(getTranslator('en', 'common')('notFound.title'))).toBeOnTheScreen();
});
