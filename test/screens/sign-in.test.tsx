import { act, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { InMemoryServer } from '@/test/support/in-memory-server';
import { launchApp } from '@/test/support/render-app';
import { createConnectedServices, restorePhone, setUpPhone } from '@/test/support/sync-phone';

const PHONE_NUMBER = '9876543210';
const WRONG_CODE = '000000';

let server;
let services;
let user;

beforeEach(() => {
  server = new InMemoryServer();
  services = createConnectedServices(server, 'Counter');
});

async function launchWithServices() {
  ({ user } = await launchApp({ services }));
}

async function submitNumber(text = PHONE_NUMBER) {
  await user.paste(await screen.findByLabelText('Mobile number'), text);
  await user.press(screen.getByRole('button', { name: 'Send code' }));
}

async function submitCode(code = server.challenges.getCode(PHONE_NUMBER)) {
  const field = await screen.findByLabelText('6-digit code');
  await act(async () => fireEvent.changeText(field, code));
}

async function openCodeScreen() {
  await launchWithServices();
  await submitNumber();
  await screen.findByLabelText('6-digit code');
}

test('a bad number gets a message and keeps its text', async () => {
  await launchWithServices();

  await submitNumber('12345');

  expect(await screen.findByText('Enter a 10-digit mobile number')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('12345');
});

test('a number with a country code and spaces is accepted', async () => {
  await launchWithServices();

  await submitNumber('+91 98765-43210');

  expect(await screen.findByText('+91 98765 43210')).toBeOnTheScreen();
});

test('offline, the first run asks for the internet', async () => {
  services.connectivity.setOnline(false);
  await launchWithServices();

  await submitNumber();

  expect(await screen.findByText('Connect to the internet to sign in')).toBeOnTheScreen();
});

test.each([
  [503, 'sms_unavailable', 'The SMS could not be sent. Try again.'],
  [429, 'rate_limited', 'Too many attempts. Try again in 25 minutes.'],
  [502, undefined, 'Raseed is not available right now. Try again in a few minutes.'],
])('a %i with code %s has its own message', async (status, code, expectedMessage) => {
  services.network.server = async (config) => {
    const response = { status, headers: { 'retry-after': '1450' }, data: { code }, config };
    throw new AxiosError('failed', AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  };
  await launchWithServices();

  await submitNumber();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('asking again within 30 s returns to the code that was already sent', async () => {
  await openCodeScreen();
  await user.press(screen.getByRole('button', { name: 'Change number' }));

  await submitNumber();
  await submitCode();

  expect(await screen.findByText('Set up your outlet')).toBeOnTheScreen();
});

test('a wrong code is cleared, with a message', async () => {
  await openCodeScreen();

  await submitCode(WRONG_CODE);

  expect(await screen.findByText(/^That code is wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('an expired code asks for a new one', async () => {
  await openCodeScreen();
  server.clock.advanceTime(300_000);

  await submitCode();

  expect(await screen.findByText(/^That code has expired/)).toBeOnTheScreen();
});

test('a locked number is told how long to wait', async () => {
  await openCodeScreen();

  for (let attempt = 0; attempt < 6; attempt += 1) await submitCode(WRONG_CODE);

  expect(
    await screen.findByText('Too many wrong codes. Ask for a new code in 10 minutes.'),
  ).toBeOnTheScreen();
});

test('a code that could not be sent to the server stays for Retry', async () => {
  await openCodeScreen();
  services.network.serverFault = 'refusal';
  await submitCode();
  services.network.serverFault = 'none';

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Set up your outlet')).toBeOnTheScreen();
});

test('Resend appears after 30 s and restarts the countdown', async () => {
  await openCodeScreen();
  expect(screen.getByText('Resend code in 30 s')).toBeOnTheScreen();
  for (const { clock } of [services, server]) clock.advanceTime(30_000);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  await user.press(screen.getByRole('button', { name: 'Resend code' }));

  expect(await screen.findByText('Resend code in 30 s')).toBeOnTheScreen();
});

test('a returning owner reaches Home after the restore', async () => {
  await setUpPhone(server, PHONE_NUMBER);
  await openCodeScreen();

  await submitCode();

  expect(await screen.findByText('Sample Bhavan')).toBeOnTheScreen();
});

test('signing in again after the account was deleted elsewhere asks before erasing this phone', async () => {
  ({ services } = await setUpPhone(server, PHONE_NUMBER));
  await (await restorePhone(server, 'B', PHONE_NUMBER)).session.api.deleteAccount();
  await launchWithServices();
  await user.press(await screen.findByRole('button', { name: 'Sign in again' }));
  await submitNumber();
  await screen.findByLabelText('6-digit code');
  await submitCode();

  await user.press(await screen.findByRole('button', { name: 'Erase and sign in' }));

  expect(await screen.findByText('Set up your outlet')).toBeOnTheScreen();
});

test('a database that cannot be opened offers Retry and keeps the session', async () => {
  ({ services } = await setUpPhone(server, PHONE_NUMBER));
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(services.databaseFiles, 'openFile').mockRejectedValueOnce(new Error('disk I/O error'));
  await launchWithServices();

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Sample Bhavan')).toBeOnTheScreen();
  consoleError.mockRestore();
});
