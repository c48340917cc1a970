import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Calls the `AppState` listeners that are still subscribed, as the system does when the app becomes active. */
export async function emitForegroundEvent() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    ([eventName], callIndex) => eventName === 'change' && results[callIndex]?.value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener('active')));
}
