import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Moves the app to the background or the foreground, as the system does. */
export async function setAppState(state: AppStateStatus) {
  await act(() => {
    for (const [eventType, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (eventType === 'change') listener(state);
    }
  });
}
