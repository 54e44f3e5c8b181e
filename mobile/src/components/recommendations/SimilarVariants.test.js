import { screen } from '@testing-library/react-native';

import { SimilarVariants } from './SimilarVariants';
import { buildBrandVariant } from '../../../test/discoveryFactories';
import { getRequests, mockList } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { buildStore, createServicesWithoutPosition } from '../../../test/storeFactories';

const SIMILAR_URL = '/variants/variant-serena/similar';

function Section() {
  return <SimilarVariants variantId="variant-serena" />;
}

it.each([
  [86, '86% alike'],
  [null, 'Same style and country'],
])('shows the store and labels matchPercent %s as "%s"', async (matchPercent, expectedLabel) => {
  mockList(SIMILAR_URL, [buildBrandVariant('Kraus', { matchPercent, store: buildStore() })]);

  await renderScreen(Section);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  expect(screen.getByText('Casa Verde · 650 m')).toBeOnTheScreen();
});

it('sends rounded coordinates without the bearer token', async () => {
  mockList(SIMILAR_URL, []);

  await renderScreen(Section);
  await screen.findByText(/^Nothing similar/);

  const [request] = getRequests('get', SIMILAR_URL);
  expect(request.params).toEqual({ lat: 41.402, lng: 2.156, radius: 25 });
  expect(request.headers.Authorization).toBeUndefined();
});

it('explains that it needs a position or a city', async () => {
  await renderScreen(Section, { services: createServicesWithoutPosition('denied') });

  expect(screen.getByText(/^Share your location or choose a city/)).toBeOnTheScreen();
});
