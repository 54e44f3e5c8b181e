import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildAccount } from './factories';
import { createFakeServices } from './fakeServices';
import { AppProviders } from '../src/AppProviders';
import { signedIn } from '../src/state/authSlice';
import { createAppStore } from '../src/state/store';

const Stack = createNativeStackNavigator();

/** The text that is visible once the screen under test has gone back. */
export const PREVIOUS_SCREEN_TEXT = 'Previous screen';

/** Lets mocked requests finish, and runs the timers that are due within `durationMs`. */
export function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * @param {object} [options]
 * @param {object | null} [options.user] Null for a guest.
 * @param {object[]} [options.actions] Redux actions that set up the state.
 */
export async function renderWithProviders(
  element,
  {
    user = buildAccount(),
    services = createFakeServices(),
    store = createAppStore(services),
    actions = [],
    initialState,
  } = {},
) {
  if (user) store.dispatch(signedIn({ token: 'session-token', user }));
  actions.forEach((action) => store.dispatch(action));

  // Called with the name and params of each screen that the element opens.
  const onNavigate = jest.fn();
  const onUnhandledAction = ({ payload }) => onNavigate(payload.name, payload.params);
  render(
    <AppProviders
      services={services}
      store={store}
      navigationProps={{ initialState, onUnhandledAction }}
    >
      {element}
    </AppProviders>,
  );
  await advanceTime();
  return { store, services, onNavigate };
}

/** Renders `component` as the top screen of a stack. Takes the options of `renderWithProviders`. */
export function renderScreen(component, { params, ...options } = {}) {
  return renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Previous">{() => <Text>{PREVIOUS_SCREEN_TEXT}</Text>}</Stack.Screen>
      <Stack.Screen name="Subject" component={component} />
    </Stack.Navigator>,
    { ...options, initialState: { routes: [{ name: 'Previous' }, { name: 'Subject', params }] } },
  );
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}
