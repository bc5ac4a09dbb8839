import { useCallback, useState } from 'react';

import { useServices } from '@/presentation/database/services-context';

/** Android's keystore can throw, and an uncaught error closes the app. A preference must not stop billing. */
function catchStoreError<Result>(key: string, accessStore: () => Result): Result | null {
  try {
    return accessStore();
  } catch (error) {
    console.error(`The secure store failed for key ${key}`, error);
    return null;
  }
}

/** A choice that belongs to the phone and not to an account, so it is available before sign-in. */
export function useStoredPreference<Value extends string>(
  key: string,
  allowedValues: readonly Value[],
  defaultValue: Value,
): [Value, (value: Value) => void] {
  const { secureStore } = useServices();
  const [storedValue, setStoredValue] = useState(() => catchStoreError(key, () => secureStore.getItem(key)));
  const setValue = useCallback(
    (value: Value) => {
      setStoredValue(value);
      catchStoreError(key, () => secureStore.setItem(key, value));
    },
    [key, secureStore],
  );
  return [allowedValues.find((value) => value === storedValue) ?? defaultValue, setValue];
}
