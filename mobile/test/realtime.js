import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime } from './render';

export function getLatestSocket(services) {
  return services.openSocket.mock.results.at(-1).value;
}

export async function emitEvent(services, event) {
  act(() => getLatestSocket(services).onmessage({ data: JSON.stringify(event) }));
  await advanceTime();
}

export async function changeAppState(appState) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
  await advanceTime();
}
