import { zodResolver } from '@hookform/resolvers/zod';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { amountSchema } from '@/core/input/field-schemas';
import { Button, FormMoneyField, Screen, TextField, useDiscardGuard } from '@/presentation/theme';
import { renderComponents } from '@/test/support/render-components';

const schema = z.object({ price: amountSchema });

function PriceScreen() {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { price: '' },
  });
  const { allowLeave } = useDiscardGuard(formState.isDirty);
  const save = handleSubmit(() => {
    allowLeave();
    router.back();
  });
  return (
    <Screen title="Item" footer={<Button label="Save" onPress={save} />}>
      <FormMoneyField control={control} name="price" label="Price" />
    </Screen>
  );
}

async function renderEditedForm(price: string) {
  const { user } = await renderComponents({ index: () => <Screen title="Menu" />, price: PriceScreen });
  act(() => router.push('/price'));
  await user.type(screen.getByLabelText('Price'), price);
  return { pressButton: async (name: string) => user.press(await screen.findByRole('button', { name })) };
}

test("shows the schema's translated error beside the field", async () => {
  const { pressButton } = await renderEditedForm('12,5');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter an amount such as 40 or 12.50');
});

test('keeps typed text when the user chooses to keep editing', async () => {
  const { pressButton } = await renderEditedForm('40');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('40');
});

test('leaves when the user discards the edits', async () => {
  const { pressButton } = await renderEditedForm('40');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByRole('heading', { name: 'Menu' })).toBeOnTheScreen();
});

test('leaves without a question after a save', async () => {
  const { pressButton } = await renderEditedForm('40');

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Menu' })).toBeOnTheScreen();
});

test("gives a field's error the live region that TalkBack announces", async () => {
  await renderComponents({ index: () => <TextField label="Name" error="Enter a name" /> });

  expect(screen.getByText('Enter a name')).toHaveProp('accessibilityLiveRegion', 'polite');
});
