import { act, screen } from '@testing-library/react-native';

import { CommandError } from '@/core/database/command-error';
import { BottomSheet, Button, Screen, Text, useCommand, useDisclosure } from '@/presentation/theme';
import { renderComponents } from '@/test/support/render-components';

function SaveButton({ command, isRepeatable }: { command: () => unknown; isRepeatable?: boolean }) {
  return <Button label="Save" onPress={useCommand(command, { isRepeatable }).run} />;
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

function createRefusal(code: string) {
  return () => {
    throw new CommandError(code, `refused with ${code}`);
  };
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['synchronous', () => undefined],
  ['pending', () => new Promise(() => {})],
])('runs a %s command once on a double tap', async (_kind, implementation) => {
  const command = jest.fn(implementation as () => unknown);
  const { user } = await renderComponents({ index: () => <SaveButton command={command} /> });

  await user.press(getButton('Save'));
  await user.press(getButton('Save'));

  expect(command).toHaveBeenCalledTimes(1);
});

test('runs a command again after the double-tap window', async () => {
  const command = jest.fn();
  const { user } = await renderComponents({ index: () => <SaveButton command={command} /> });
  await user.press(getButton('Save'));
  await act(() => jest.advanceTimersByTimeAsync(500));

  await user.press(getButton('Save'));

  expect(command).toHaveBeenCalledTimes(2);
});

test('counts every tap of a repeatable command', async () => {
  const command = jest.fn();
  const { user } = await renderComponents({ index: () => <SaveButton command={command} isRepeatable /> });

  await user.press(getButton('Save'));
  await user.press(getButton('Save'));

  expect(command).toHaveBeenCalledTimes(2);
});

test('shows a failed save', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const command = () => Promise.reject(new Error('database or disk is full'));
  const { user } = await renderComponents({ index: () => <SaveButton command={command} /> });

  await user.press(getButton('Save'));

  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
});

test('shows a refusal inside the sheet that stays open', async () => {
  const { user } = await renderComponents({
    index: () => (
      <BottomSheet isOpen onClose={jest.fn()} title="Seats">
        <SaveButton command={createRefusal('seatsTaken')} />
      </BottomSheet>
    ),
  });

  await user.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('These seats are already taken.');
});

test('shows a refusal that is raised while its sheet closes', async () => {
  function SheetScreen() {
    const sheet = useDisclosure();
    const { run } = useCommand(() => {
      sheet.close();
      createRefusal('billCancelled')();
    });
    return (
      <Screen>
        <Button label="Open" onPress={sheet.open} />
        <BottomSheet isOpen={sheet.isOpen} onClose={sheet.close} title="Bill">
          <Button label="Save" onPress={run} />
        </BottomSheet>
      </Screen>
    );
  }
  const { user } = await renderComponents({ index: SheetScreen });
  await user.press(getButton('Open'));

  await user.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByText('This bill is already cancelled.')).toBeOnTheScreen();
});

test('renders a crashed screen again on Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const getLabel = jest.fn<string, []>(createRefusal('renderFailure'));
  const Content = () => <Text>{getLabel()}</Text>;
  const { user } = await renderComponents({
    index: () => (
      <Screen>
        <Content />
      </Screen>
    ),
  });
  getLabel.mockReturnValue('Recovered');

  await user.press(getButton('Retry'));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
