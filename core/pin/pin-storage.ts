import type { AccountContext } from '@/core/database/account-context';

const PIN_KEY_NAMES = ['hash', 'failureCount'] as const;
type PinKeyName = (typeof PIN_KEY_NAMES)[number];

// The phone number identifies the account, because its id can change when the server is restored.
function getStorageKey({ identity }: AccountContext, name: PinKeyName): string {
  return `pin.${identity.phoneNumber}.${name}`;
}

export function readPinItem(context: AccountContext, name: PinKeyName): string | null {
  return context.services.secureStore.getItem(getStorageKey(context, name));
}

export function writePinItem(context: AccountContext, name: PinKeyName, value: string): void {
  if (readPinItem(context, name) === value) return;
  context.services.secureStore.setItem(getStorageKey(context, name), value);
}

/** Erases everything that the secure store holds about the account's PIN. */
export async function deletePinSecrets(context: AccountContext): Promise<void> {
  const { secureStore } = context.services;
  await Promise.all(PIN_KEY_NAMES.map((name) => secureStore.deleteItem(getStorageKey(context, name))));
}
