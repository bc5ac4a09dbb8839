import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { deleteTable, listTables } from '@/core/tables/table-commands';
import { createBill } from '@/test/support/billing-factories';
import { renderApp } from '@/test/support/render-app';
import { pressButton } from '@/test/support/screen-actions';
import { ITEMS } from '@/test/support/small-outlet';

test('a day without bills shows no average and no order types', async () => {
  await renderApp();

  expect(await screen.findByText('No bills yet')).toBeOnTheScreen();
  expect(screen.queryByText(/average|Dine-in/)).toBeNull();
});

test.each([false, true])('an outlet without tables gets one prompt (has a bill: %s)', async (hasBill) => {
  await renderApp({
    arrange(context) {
      for (const { id } of listTables(context.database)) deleteTable(context, id);
      if (hasBill) createBill(context, [[ITEMS.idli, 2]]);
    },
  });

  expect(await screen.findAllByRole('button', { name: /tables/ })).toHaveLength(1);
  expect(screen.getByText('Add tables or use parcel')).toBeOnTheScreen();
});

test('Hide amounts masks every sales amount until Show amounts', async () => {
  const { user } = await renderApp({ arrange: (context) => createBill(context, [[ITEMS.idli, 2]]) });

  await pressButton(user, 'Hide amounts');
  expect(screen.queryAllByText(/₹\d/)).toEqual([]);

  await pressButton(user, 'Show amounts');
  expect(screen.getByText('1 bill · ₹84 average')).toBeOnTheScreen();
});

test.each([
  [1, '33.33%'],
  [1.3, '50%'],
])('at font scale %d a table takes %s of a 360 dp row', async (fontScale, width) => {
  await renderApp({ screenSize: 'small' });

  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));

  expect((await screen.findAllByTestId('table-cell'))[0]).toHaveStyle({ width });
});
