import { screen } from '@testing-library/react-native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetLanguage } from '@/presentation/i18n';
import { Button, Screen, Text, useThemePreference } from '@/presentation/theme';
import { DARK_COLORS } from '@/presentation/theme/colors';
import { renderComponents } from '@/test/support/render-components';
import { createTestServices } from '@/test/support/test-services';

const MemoizedLabel = memo(function MemoizedLabel() {
  return <Text>{useTranslation('common').t('actions.save')}</Text>;
});

function PreferencesScreen() {
  const setLanguage = useSetLanguage();
  const { setThemePreference } = useThemePreference();
  return (
    <Screen>
      <MemoizedLabel />
      <Button label="Tamil" onPress={() => setLanguage('ta')} />
      <Button label="Dark" onPress={() => setThemePreference('dark')} />
    </Screen>
  );
}

test('recolours a memoized component when the theme changes', async () => {
  const { user } = await renderComponents({ index: PreferencesScreen });

  await user.press(screen.getByRole('button', { name: 'Dark' }));

  expect(screen.getByText('Save')).toHaveStyle({ color: DARK_COLORS.text });
});

test("translates a memoized component and sets the language's font", async () => {
  const { user } = await renderComponents({ index: PreferencesScreen });

  await user.press(screen.getByRole('button', { name: 'Tamil' }));

  expect(screen.getByText('சேமி')).toHaveStyle({ fontFamily: 'NotoSansTamil_500Medium' });
});

test('keeps the language after a restart', async () => {
  const { user, services } = await renderComponents({ index: PreferencesScreen });
  await user.press(screen.getByRole('button', { name: 'Tamil' }));
  screen.unmount();

  await renderComponents({ index: PreferencesScreen }, services);

  expect(screen.getByText('சேமி')).toBeOnTheScreen();
});

test('opens and changes the language while the secure store fails', async () => {
  const services = createTestServices();
  const throwError = () => {
    throw new Error('Could not decrypt the value');
  };
  Object.assign(services.secureStore, { getItem: throwError, setItem: throwError });
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { user } = await renderComponents({ index: PreferencesScreen }, services);

  await user.press(screen.getByRole('button', { name: 'Tamil' }));

  expect(screen.getByText('சேமி')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test.each([
  ['17 பில்கள் · ₹3,394', 'NotoSansTamil_500Medium'],
  ['मसाला डोसा', 'NotoSansDevanagari_500Medium'],
  ['₹3,394', 'PlusJakartaSans_500Medium'],
])('sets "%s" in %s under the English interface', async (text, fontFamily) => {
  await renderComponents({ index: () => <Text isNumeric>{text}</Text> });

  expect(screen.getByText(text)).toHaveStyle({ fontFamily });
});
