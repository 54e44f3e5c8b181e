import { screen } from '@testing-library/react-native';

import { BrandsScreen } from './BrandsScreen';
import { buildBrand } from '../../../test/factories';
import { mockApi, mockList } from '../../../test/mockApi';
import { fillField, pressButton, pressControl, renderScreen } from '../../../test/render';

const canarias = buildBrand();
const taragui = buildBrand({ id: 'brand-taragui', name: 'Taragüí', country: 'AR' });

function getBrandNames() {
  return screen.queryAllByText(/^(Canarias|Taragüí)$/).map((element) => element.props.children);
}

beforeEach(() => mockList('/brands', [canarias, taragui]));

it('lists Argentina before Uruguay', async () => {
  await renderScreen(BrandsScreen);

  expect(getBrandNames()).toEqual(['Taragüí', 'Canarias']);
});

it('loads every page of the catalog', async () => {
  mockApi
    .onGet('/brands')
    .reply(({ params }) => [
      200,
      params.cursor
        ? { items: [taragui], nextCursor: null }
        : { items: [canarias], nextCursor: 'next' },
    ]);

  await renderScreen(BrandsScreen);

  expect(getBrandNames()).toHaveLength(2);
});

it('searches without case, accents and spaces', async () => {
  await renderScreen(BrandsScreen);

  await fillField('Search brands and variants', ' TARAGUI ');

  expect(getBrandNames()).toEqual(['Taragüí']);
});

it('filters by country', async () => {
  await renderScreen(BrandsScreen);

  await pressControl('radio', 'Uruguay');

  expect(getBrandNames()).toEqual(['Canarias']);
});

it('says when nothing matches', async () => {
  await renderScreen(BrandsScreen);

  await fillField('Search brands and variants', '%');

  expect(screen.getByText('No yerba matches')).toBeOnTheScreen();
});

it('loads the brands on Retry after an error', async () => {
  mockApi.onGet('/brands').reply(500);
  await renderScreen(BrandsScreen, { user: null });
  mockList('/brands', [canarias]);

  await pressButton('Retry');

  expect(getBrandNames()).toEqual(['Canarias']);
});
