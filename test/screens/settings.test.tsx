import { screen, waitFor } from '@testing-library/react-native';

import { listTables } from '@/core/tables/table-commands';
import { renderApp } from '@/test/support/render-app';
import { enterPin } from '@/test/support/screen-actions';
import { logEveryActivityKind, occupyFirstTable } from '@/test/support/settings-factories';

async function openTaxStep() {
  const { user } = await renderApp({ outlet: 'none' });
  await user.paste(await screen.findByLabelText('Outlet name'), 'Sample Cafe');
  await user.paste(screen.getByLabelText('Address'), '12 Market Road');
  await user.press(screen.getByRole('button', { name: 'Continue' }));
  await screen.findByLabelText('GSTIN (optional)');
  return user;
}

test('the toast about invalid fields leaves when the last one is corrected', async () => {
  const { user } = await renderApp({ path: '/more/outlet' });
  await enterPin(user);
  await user.clear(await screen.findByLabelText('Outlet name'));
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Check the fields marked in red');

  await user.paste(screen.getByLabelText('Outlet name'), 'Sample Cafe');

  await waitFor(() => expect(screen.queryByText('Check the fields marked in red')).not.toBeOnTheScreen());
});

test('Setup offers inclusive prices, with an example, once a GSTIN is typed', async () => {
  const user = await openTaxStep();
  expect(screen.queryByText('Prices include GST')).not.toBeOnTheScreen();

  await user.paste(screen.getByLabelText('GSTIN (optional)'), '33AAAAA0000A1Z9');

  expect(screen.getByText('A ₹100 item is billed ₹105, with ₹5 of GST on top.')).toBeOnTheScreen();
  await user.press(screen.getByRole('switch', { name: /Prices include GST/ }));
  expect(screen.getByText('A ₹100 item is billed ₹100, with ₹4.76 of GST inside it.')).toBeOnTheScreen();
});

test('a GSTIN fills an empty state and does not replace a filled one', async () => {
  const user = await openTaxStep();

  await user.paste(screen.getByLabelText('GSTIN (optional)'), '29');
  await user.paste(screen.getByLabelText('GSTIN (optional)'), '33');

  expect(screen.getByRole('button', { name: /State.*Karnataka/ })).toBeOnTheScreen();
});

test('deleting an occupied table says why it cannot', async () => {
  const { user, context } = await renderApp({ path: '/more/tables', arrange: occupyFirstTable });
  await user.press(await screen.findByRole('button', { name: /^T1/ }));

  await user.press(await screen.findByRole('button', { name: 'Delete table' }));

  expect(await screen.findByText(/This table has an open order/)).toBeOnTheScreen();
  expect(listTables(context.database)).toHaveLength(4);
});

test("another table's name gets a message and keeps its text", async () => {
  const { user } = await renderApp({ path: '/more/tables' });
  await user.press(await screen.findByRole('button', { name: /^T1/ }));
  await user.paste(await screen.findByLabelText('Table name'), 't2');

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Another table has this name')).toBeOnTheScreen();
  expect(screen.getByLabelText('Table name')).toHaveDisplayValue('t2');
});

test('the activity log shows the subject and the amount of each action', async () => {
  await renderApp({ path: '/more/activity', arrange: logEveryActivityKind });

  for (const text of [
    'Table T4 · 10%',
    '₹20.50',
    'Table T4 · 2 × Vada',
    'Token 17',
    'INV2627-0042 · Wrong table',
    'INV2627-0040 · Cash to Cash + UPI',
    'Idli · Was ₹35',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('Setup leads back to Sign-in for another number', async () => {
  const { user } = await renderApp({ outlet: 'none' });

  await user.press(await screen.findByRole('button', { name: 'Use another number' }));

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});

test('a second meal window needs its times, and can be removed again', async () => {
  const { user } = await renderApp({ path: '/more/meal-times' });
  await user.press((await screen.findAllByRole('button', { name: 'Add a second slot' }))[0]!);

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findAllByText('Choose a time')).toHaveLength(2);
  await user.press(screen.getByRole('button', { name: 'Remove the second slot' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('Meal times saved')).toBeOnTheScreen();
});
