import { AppState, type AppStateStatus } from 'react-native';

/** Makes React Native's `AppState` mock active, and returns a function that changes its state. */
export function mockAppState(): (state: AppStateStatus) => void {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return (state) => {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
  };
}
