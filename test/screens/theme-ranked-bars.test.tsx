import { render, screen, userEvent } from '@testing-library/react-native';

import { RankedBars } from '@/presentation/theme';

const ROW = { key: 'idli', label: 'Idli', value: 4000, valueText: '₹40' };

test('renders no string outside a Text, which throws on a phone', () => {
  render(<RankedBars rows={[ROW]} />);

  const viewsWithStrings = screen.root.findAll(
    (node) => String(node.type) === 'View' && node.children.some((child) => typeof child === 'string'),
  );

  expect(viewsWithStrings).toHaveLength(0);
});

test('makes a row with onPress a button', async () => {
  const onPress = jest.fn();
  render(<RankedBars rows={[{ ...ROW, onPress }]} />);

  await userEvent.press(screen.getByRole('button', { name: /Idli/ }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
