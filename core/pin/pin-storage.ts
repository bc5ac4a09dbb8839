import type { AccountContext } from '@/core/database/account-context';
import type { SecureStore } from '@/core/platform/secure-store';

const PIN_KEY_NAMES = ['hash', 'failureCount'] as const;
type PinKeyName = (typeof PIN_KEY_NAMES)[number];

function getStorageKey(accountId: string, name: PinKeyName): string {
  return `pin.${accountId}.${name}`;
}

export function readPinItem({ services, identity }: AccountContext, name: PinKeyName): string | null {
  return services.secureStore.getItem(getStorageKey(identity.accountId, name));
}

export function writePinItem(context: AccountContext, name: PinKeyName, value: string): void {
  if (readPinItem(context, name) === value) return;
  context.services.secureStore.setItem(getStorageKey(context.identity.accountId, name), value);
}

/** Erases everything that the secure store holds about the PIN of `accountId`. */
export async function deletePinKeys(secureStore: SecureStore, accountId: string): Promise<void> {
  await Promise.all(PIN_KEY_NAMES.map((name) => secureStore.deleteItem(getStorageKey(accountId, name))));
}
