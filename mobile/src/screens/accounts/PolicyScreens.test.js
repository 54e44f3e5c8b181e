import { screen } from '@testing-library/react-native';

import { GuidelinesScreen, PrivacyScreen } from './PolicyScreens';
import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';

it.each([
  [GuidelinesScreen, 'Review honestly'],
  [PrivacyScreen, 'Your location'],
])('%p is readable by a guest without a connection', async (component, heading) => {
  mockApi.onGet('/operator').networkError();

  await renderScreen(component, { user: null });

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

it.each([GuidelinesScreen, PrivacyScreen])('%p has a text for every topic', async (component) => {
  await renderScreen(component);

  expect(screen.queryAllByText(/^(guidelines|privacy)\./)).toEqual([]);
});
