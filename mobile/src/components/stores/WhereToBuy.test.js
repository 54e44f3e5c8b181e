import { screen } from '@testing-library/react-native';

import { WhereToBuy } from './WhereToBuy';
import { getRequests } from '../../../test/mockApi';
import { pressButton, renderScreen } from '../../../test/render';
import {
  buildCity,
  buildOnlineStore,
  buildStore,
  createServicesWithoutPosition,
  mockStoreSearch,
} from '../../../test/storeFactories';
import { preferencesChanged } from '../../state/preferencesSlice';

function Section() {
  return <WhereToBuy variantId="variant-serena" />;
}

beforeEach(() => {
  mockStoreSearch([buildStore({ stockConfirmedAt: '2027-03-01T12:00:00Z' }), buildOnlineStore()]);
});

it('shows the distance and the date of the stock', async () => {
  await renderScreen(Section);

  expect(await screen.findByText('650 m · confirmed 9 days ago')).toBeOnTheScreen();
});

it('lists online stores without asking for the permission', async () => {
  const { services } = await renderScreen(Section, {
    services: createServicesWithoutPosition('undetermined'),
  });

  expect(screen.getByText('Gourd Post')).toBeOnTheScreen();
  expect(services.location.requestPermission).not.toHaveBeenCalled();
});

it('searches around the remembered city without a position', async () => {
  await renderScreen(Section, {
    services: createServicesWithoutPosition('denied'),
    actions: [preferencesChanged({ searchCity: buildCity() })],
  });
  await screen.findByText('Casa Verde');

  expect(getRequests('get', '/stores').at(-1).params).toMatchObject({ lat: -34.903, lng: -56.188 });
});

it('opens the map for the variant', async () => {
  const { onNavigate } = await renderScreen(Section);

  await pressButton('See on map');

  expect(onNavigate.mock.calls).toMatchObject([
    ['Home', { screen: 'Map', params: { variantId: 'variant-serena' } }],
  ]);
});
