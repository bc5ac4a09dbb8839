import { useCallback, useState } from 'react';

import { useServices } from '@/presentation/database/services-context';

/** A choice that belongs to the phone and not to an account, so it is available before sign-in. */
export function useStoredPreference<Value extends string>(
  key: string,
  allowedValues: readonly Value[],
  defaultValue: Value,
): [Value, (value: Value) => void] {
  const { secureStore } = useServices();
  const [storedValue, setStoredValue] = useState(() => secureStore.getItem(key));
  const setValue = useCallback(
    (value: Value) => {
      setStoredValue(value);
      secureStore.setItem(key, value);
    },
    [key, secureStore],
  );
  return [allowedValues.find((value) => value === storedValue) ?? defaultValue, setValue];
}
