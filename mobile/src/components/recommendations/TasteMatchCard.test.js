import { screen } from '@testing-library/react-native';

import { TasteMatchCard } from './TasteMatchCard';
import { buildTasteMatch } from '../../../test/discoveryFactories';
import { buildAccount, buildVariant } from '../../../test/factories';
import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';

function renderCard(response, { variant = buildVariant(), ...options } = {}) {
  mockApi
    .onGet('/variants/variant-tradicional/match')
    .reply(200, { hasLikedReviews: true, ...response });
  return renderScreen(() => <TasteMatchCard variant={variant} />, options);
}

it.each([
  [{}, 'Smooth and mild, like Playadito Tradicional'],
  [{ traits: ['light'] }, 'Light, like Playadito Tradicional'],
  [{ traits: [] }, 'Close in flavor to Playadito Tradicional'],
  [{ verdict: 'near_disliked' }, 'Closer to Playadito Tradicional, which you rated low'],
  [
    { verdict: 'disliked_trait', traits: ['bitter'] },
    'Bitter, like Playadito Tradicional and others you rated low',
  ],
  [{ verdict: 'distant' }, 'A change from your favorites. The nearest is Playadito Tradicional'],
])('describes the match %j as "%s"', async (overrides, expectedReason) => {
  await renderCard({ match: buildTasteMatch(overrides) });

  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

it('shows no percentage for a variant with 2 reviews', async () => {
  await renderCard(
    { match: buildTasteMatch() },
    { variant: buildVariant({ reviewCount: 2, axes: null }) },
  );

  expect(screen.queryByText('94% match')).not.toBeOnTheScreen();
});

it.each([
  ['a guest', null],
  ['a user without reviews', buildAccount()],
])('tells %s how to get a match', async (_name, user) => {
  await renderCard({ hasLikedReviews: false, match: null }, { user });

  expect(screen.getByText('Is it for you?')).toBeOnTheScreen();
});
