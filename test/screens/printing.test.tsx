import { screen, waitFor } from '@testing-library/react-native';

import { getOutlet } from '@/core/outlet/outlet';
import { failActiveJobs } from '@/core/printing/job-status';
import { findPairedPrinter } from '@/core/printing/print-settings';
import { listUnprintedJobs } from '@/core/printing/unprinted-jobs';
import { pairFakePrinter } from '@/test/support/pair-fake-printer';
import { savePrintedBill } from '@/test/support/printing-factories';
import { renderApp } from '@/test/support/render-app';
import { pressButton } from '@/test/support/screen-actions';

test('a denied permission gets an explanation and a link to the settings', async () => {
  const { user, services } = await renderApp({ path: '/more/printer' });
  services.bluetooth.isPermissionGranted = false;
  const openAppSettings = jest.spyOn(services.linkOpener, 'openAppSettings');

  await pressButton(user, 'Find printer');
  await pressButton(user, 'Open settings');

  expect(screen.getByText('Bluetooth permission needed')).toBeOnTheScreen();
  expect(openAppSettings).toHaveBeenCalledTimes(1);
});

test('a device that is not an ESC/POS printer is not paired', async () => {
  const { user, context, services } = await renderApp({ path: '/more/printer' });

  await pressButton(user, 'Find printer');
  await pressButton(user, /GB02/);

  expect(await screen.findByText('This device cannot print receipts')).toBeOnTheScreen();
  expect(findPairedPrinter(context.database)).toBeNull();
  expect(services.bluetooth.isScanning).toBe(false);
});

test('forgetting the printer disconnects it', async () => {
  const { user, services } = await renderApp({ path: '/more/printer' });
  await pressButton(user, 'Find printer');
  await pressButton(user, /POS-5805/);

  await pressButton(user, 'Printer options');
  await pressButton(user, 'Forget printer');
  await screen.findByText('Forget POS-5805?');
  await pressButton(user, 'Forget printer');

  expect(await screen.findByText('No printer yet')).toBeOnTheScreen();
  expect(services.bluetooth.printer).toMatchObject({ connectionCount: 1, isConnected: false });
});

test('a saved footer appears in the receipt preview and in its field', async () => {
  const { user } = await renderApp({ path: '/more/printer' });

  await pressButton(user, /Footer message/);
  await user.paste(await screen.findByLabelText('Message'), 'Closed on Mondays');
  await pressButton(user, 'Save');
  await pressButton(user, /Preview receipt/);

  expect(await screen.findByTestId('receipt')).toHaveTextContent(/Closed on Mondays/);
  await pressButton(user, 'Close');
  await pressButton(user, /Footer message/);
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Closed on Mondays');
});

test('a footer that is too long is refused and kept in its field', async () => {
  const { user, context } = await renderApp({ path: '/more/printer' });

  await pressButton(user, /Footer message/);
  await user.paste(await screen.findByLabelText('Message'), 'x'.repeat(201));
  await pressButton(user, 'Save');

  expect(await screen.findByText(/too long/i)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('x'.repeat(201));
  expect(getOutlet(context.database).receiptFooter).toBeNull();
});

test('Discard removes an unprinted job after a confirmation', async () => {
  const { user, context } = await renderApp({
    path: '/unprinted',
    arrange(context) {
      pairFakePrinter(context);
      savePrintedBill(context);
      failActiveJobs(context.database, 'outOfPaper');
    },
  });

  await pressButton(user, 'Discard');
  await screen.findByText('Discard this print?');
  expect(listUnprintedJobs(context.database)).toHaveLength(1);
  await pressButton(user, 'Discard');

  await waitFor(() => expect(listUnprintedJobs(context.database)).toEqual([]));
});
