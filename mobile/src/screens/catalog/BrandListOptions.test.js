import { screen } from '@testing-library/react-native';

import { BrandsScreen } from './BrandsScreen';
import { buildBrand, buildVariant } from '../../../test/factories';
import { mockList } from '../../../test/mockApi';
import { fillField, pressButton, pressControl, renderScreen } from '../../../test/render';

const serena = buildVariant({ id: 'variant-serena', name: 'Serena', style: 'flavored' });

function getBrandNames() {
  return screen
    .queryAllByText(/^(Amanda|Canarias|Sara|Unión)$/)
    .map((element) => element.props.children);
}

async function renderWithOption(menuName, optionName) {
  mockList('/brands', [
    buildBrand({ id: 'brand-amanda', name: 'Amanda', country: 'AR', rating: null, reviewCount: 0 }),
    buildBrand({ rating: 4.5, reviewCount: 3, variants: [buildVariant(), serena] }),
    buildBrand({ id: 'brand-sara', name: 'Sara', rating: 4.5, reviewCount: 8 }),
    buildBrand({ id: 'brand-union', name: 'Unión', country: 'AR', rating: 3.9, reviewCount: 20 }),
  ]);
  const result = await renderScreen(BrandsScreen, { user: null });
  await pressButton(menuName);
  await pressControl('radio', optionName);
  return result;
}

it.each([
  ['Name', ['Amanda', 'Unión', 'Canarias', 'Sara']],
  ['Top rated', ['Sara', 'Canarias', 'Unión', 'Amanda']],
  ['Most reviewed', ['Unión', 'Sara', 'Canarias', 'Amanda']],
])('sorts by "%s"', async (optionName, expectedNames) => {
  await renderWithOption(/^Sort by/, optionName);

  expect(getBrandNames()).toEqual(expectedNames);
});

it('filters by style and opens the matching variant', async () => {
  const { onNavigate } = await renderWithOption(/^Style/, 'Flavored');

  await pressButton('Canarias');

  expect(getBrandNames()).toEqual(['Canarias']);
  expect(onNavigate).toHaveBeenCalledWith('BrandDetail', {
    brandId: 'brand-canarias',
    variantId: 'variant-serena',
  });
});

it('applies the search and the style to the same variant', async () => {
  await renderWithOption(/^Style/, 'Flavored');

  await fillField('Search brands and variants', 'tradicional');

  expect(getBrandNames()).toEqual([]);
});

it('clears the style with "Show all"', async () => {
  await renderWithOption(/^Style/, 'No stems');

  await pressButton('Show all');

  expect(getBrandNames()).toHaveLength(4);
});
