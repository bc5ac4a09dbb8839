import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls the listeners that are still subscribed to the mocked AppState. */
export async function changeAppState(state: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscribedCalls = calls.filter(
    ([eventName], index) => eventName === 'change' && results[index]?.value.remove.mock.calls.length === 0,
  );
  await act(async () => subscribedCalls.forEach(([, listener]) => listener(state)));
}
