import { render, screen, userEvent } from '@testing-library/react-native';

import { RankedBars } from '@/presentation/theme';

const ROW = { key: 'idli', label: 'Idli', value: 4000, valueText: '₹40' };

test('renders no string outside a Text, which throws on a phone', () => {
  const renderBars = () =>
    render(<RankedBars rows={[ROW]} />, { unstable_validateStringsRenderedWithinText: true });

  expect(renderBars).not.toThrow();
});

test('makes a row with onPress a button', async () => {
  const onPress = jest.fn();
  render(<RankedBars rows={[{ ...ROW, onPress }]} />);

  await userEvent.press(screen.getByRole('button', { name: /Idli/ }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
