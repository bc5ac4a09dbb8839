import { act, fireEvent, screen } from '@testing-library/react-native';

import { VERIFICATION_TIMEOUT_MS } from '@/core/pin/pin-areas';
import { changeAppState } from '@/test/support/change-app-state';
import { InMemoryServer } from '@/test/support/in-memory-server';
import { launchApp } from '@/test/support/render-app';
import { enterPin, pressButton } from '@/test/support/screen-actions';
import { setUpPhone } from '@/test/support/sync-phone';

async function launchAtPath(path: string) {
  const server = new InMemoryServer();
  const { services, context } = await setUpPhone(server);
  const { user } = await launchApp({ services, path });
  return { user, getCode: () => server.challenges.getCode(context.identity.phoneNumber) };
}

async function verifyPinChange() {
  const { user } = await launchAtPath('/more/pin');
  await enterPin(user);
  await screen.findByText('Choose a 4-digit PIN');
}

async function verifyPinReset() {
  const { user, getCode } = await launchAtPath('/more/forgot-pin');
  await pressButton(user, 'Send code');
  const codeField = await screen.findByLabelText('6-digit code');
  await act(async () => fireEvent.changeText(codeField, getCode()));
  await screen.findByText('Choose a 4-digit PIN');
}

async function verifyDeletion() {
  const { user } = await launchAtPath('/more/delete-account');
  await pressButton(user, 'Delete my account');
  await enterPin(user);
  await screen.findByText('Delete everything');
}

describe.each([
  { name: 'Change PIN', verifyOwner: verifyPinChange, firstStepText: 'Enter your current PIN' },
  { name: 'Forgot PIN', verifyOwner: verifyPinReset, firstStepText: 'Confirm that it is you' },
  { name: 'Delete my account', verifyOwner: verifyDeletion, firstStepText: 'Bill numbers start again at 1' },
])('$name', ({ verifyOwner, firstStepText }) => {
  test('returns to its first step after the timeout', async () => {
    await verifyOwner();

    await act(() => jest.advanceTimersByTimeAsync(VERIFICATION_TIMEOUT_MS));

    expect(screen.getByText(firstStepText)).toBeOnTheScreen();
  });

  test('returns to its first step when the app goes to the background', async () => {
    await verifyOwner();

    await changeAppState('background');

    expect(screen.getByText(firstStepText)).toBeOnTheScreen();
  });
});

test('a verification lasts until the timeout', async () => {
  await verifyPinChange();

  await act(() => jest.advanceTimersByTimeAsync(VERIFICATION_TIMEOUT_MS - 10_000));

  expect(screen.getByText('Choose a 4-digit PIN')).toBeOnTheScreen();
});
