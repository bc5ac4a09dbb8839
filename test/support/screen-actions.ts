import { screen } from '@testing-library/react-native';

import { OWNER_PIN } from './small-outlet';

/** Presses the last button named `name`, which is the one in an open sheet if there is one. */
export async function pressButton(user, name) {
  await user.press((await screen.findAllByRole('button', { name })).at(-1));
}

export async function enterPin(user, pin = OWNER_PIN) {
  for (const digit of pin) await pressButton(user, digit);
}
