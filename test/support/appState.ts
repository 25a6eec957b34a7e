import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Forgets the listeners of earlier tests, which React Native's mock never removes. */
export function clearAppStateListeners(): void {
  jest.mocked(AppState.addEventListener).mockClear();
}

export function changeAppState(appState: AppStateStatus): void {
  act(() => {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (event === 'change') listener(appState);
    }
  });
}
