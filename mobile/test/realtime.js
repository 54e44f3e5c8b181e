import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime } from './render';

afterEach(() => {
  AppState.currentState = 'active';
});

export function getLatestSocket(services) {
  return services.openSocket.mock.results.at(-1).value;
}

export async function emitEvent(services, event) {
  act(() => getLatestSocket(services).onmessage({ data: JSON.stringify(event) }));
  await advanceTime();
}

export async function changeAppState(appState) {
  AppState.currentState = appState;
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter((_call, index) => !results[index].value.remove.mock.lastCall);
  act(() => activeCalls.forEach(([, listener]) => listener(appState)));
  await advanceTime();
}
