import type { SecureStore } from '@/core/platform/secure-store';

// expo-secure-store rejects every other key.
const KEY_PATTERN = /^[\w.-]+$/;

function validateKey(key: string): string {
  if (!KEY_PATTERN.test(key)) throw new Error(`key must match ${KEY_PATTERN}, got ${key}`);
  return key;
}

export class FakeSecureStore implements SecureStore {
  readonly items = new Map<string, string>();
  /** Called after each change to `items`. */
  onChange: () => void = () => {};

  getItem(key: string): string | null {
    return this.items.get(validateKey(key)) ?? null;
  }

  setItem(key: string, value: string): void {
    this.items.set(validateKey(key), value);
    this.onChange();
  }

  async deleteItem(key: string): Promise<void> {
    this.items.delete(validateKey(key));
    this.onChange();
  }
}
