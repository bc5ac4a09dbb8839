import { screen, waitFor } from '@testing-library/react-native';
import { type ReactElement, useState } from 'react';

import {
  ActionSheet,
  BottomSheet,
  Button,
  DateRangeSheet,
  OptionSheet,
  type SheetProps,
  SheetsHiddenContext,
  TextField,
  TimeSheet,
} from '@/presentation/theme';
import { renderComponents } from '@/test/support/render-components';

async function renderOpenSheet(renderSheet: (sheetProps: SheetProps) => ReactElement) {
  function SheetScreen() {
    const [isOpen, setIsOpen] = useState(true);
    return renderSheet({ isOpen, onClose: () => setIsOpen(false), title: 'Sheet' });
  }
  const { user } = await renderComponents({ index: SheetScreen });
  await screen.findByRole('heading', { name: 'Sheet' });
  const press = async (role: 'button' | 'radio', name: string) =>
    user.press(await screen.findByRole(role, { name }));
  return { user, press };
}

test('runs an action after its sheet has left the screen', async () => {
  const onPress = jest.fn(() => screen.queryByRole('heading', { name: 'Sheet' }));
  const { press } = await renderOpenSheet((props) => (
    <ActionSheet {...props} actions={[{ label: 'Edit', onPress }]} />
  ));

  await press('button', 'Edit');

  await waitFor(() => expect(onPress).toHaveReturnedWith(null));
});

test('keeps the text of a sheet when the user declines to discard it', async () => {
  function NoteField() {
    const [note, setNote] = useState('');
    return <TextField label="Note" value={note} onChangeText={setNote} />;
  }
  const { user, press } = await renderOpenSheet((props) => (
    <BottomSheet {...props} hasUnsavedEdits>
      <NoteField />
    </BottomSheet>
  ));
  await user.type(screen.getByLabelText('Note'), 'Less sugar');

  await press('button', 'Close');
  await press('button', 'Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Less sugar');
});

test('takes a hidden sheet off the screen without dismissing it', async () => {
  const onDismissed = jest.fn();
  function HidingSheet(props: SheetProps) {
    const [isHidden, setIsHidden] = useState(false);
    return (
      <SheetsHiddenContext value={isHidden}>
        <Button label="Toggle" onPress={() => setIsHidden(!isHidden)} />
        <BottomSheet {...props} onDismissed={onDismissed} />
      </SheetsHiddenContext>
    );
  }
  const { press } = await renderOpenSheet((props) => <HidingSheet {...props} />);

  await press('button', 'Toggle');
  await waitFor(() => expect(screen.queryByTestId('bottom-sheet')).not.toBeOnTheScreen());
  await press('button', 'Toggle');

  expect(await screen.findByRole('heading', { name: 'Sheet' })).toBeOnTheScreen();
  expect(onDismissed).not.toHaveBeenCalled();
});

test('filters a long list of options', async () => {
  const options = Array.from({ length: 12 }, (_value, index) => ({
    value: index,
    label: `Table ${index + 1}`,
  }));
  const { user } = await renderOpenSheet((props) => (
    <OptionSheet {...props} options={options} onChange={jest.fn()} />
  ));

  await user.type(screen.getByLabelText('Search'), 'table 12');

  expect(screen.getByRole('radio')).toHaveTextContent('Table 12');
});

test('orders a date range that is tapped from its end', async () => {
  const onChange = jest.fn();
  const { press } = await renderOpenSheet((props) => (
    <DateRangeSheet {...props} value={null} onChange={onChange} />
  ));

  await press('button', '9 Oct 2026');
  await press('button', 'Previous month');
  await press('button', '28 Sep 2026');
  await press('button', 'Apply');

  expect(onChange).toHaveBeenCalledWith({ startDate: '2026-09-28', endDate: '2026-10-09' });
});

test('disables the days after maxDate', async () => {
  await renderOpenSheet((props) => (
    <DateRangeSheet {...props} value={null} maxDate="2026-10-14" onChange={jest.fn()} />
  ));

  expect(screen.getByRole('button', { name: '15 Oct 2026' })).toBeDisabled();
});

test('returns 12 AM as hour 00', async () => {
  const onChange = jest.fn();
  const { press } = await renderOpenSheet((props) => (
    <TimeSheet {...props} value="16:30" onChange={onChange} />
  ));

  await press('radio', '12');
  await press('radio', 'AM');
  await press('button', 'Done');

  expect(onChange).toHaveBeenCalledWith('00:30');
});
