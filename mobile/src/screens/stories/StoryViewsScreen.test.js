import { screen } from '@testing-library/react-native';

import { StoryViewsScreen } from './StoryViewsScreen';
import { buildUserSummary } from '../../../test/factories';
import { mockList } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';

function renderViews(viewers) {
  mockList('/stories/own/views', viewers);
  return renderScreen(StoryViewsScreen, { params: { storyId: 'own' } });
}

it('lists each viewer with the time of the view', async () => {
  await renderViews([buildUserSummary({ displayName: 'Kasia', viewedAt: '2027-03-10T13:00:00Z' })]);

  expect(screen.getByRole('button', { name: /Kasia/ })).toHaveTextContent(/2 hours ago/);
});

it('shows an empty state without viewers', async () => {
  await renderViews([]);

  expect(screen.getByText('Nobody has seen this story yet')).toBeOnTheScreen();
});
