import { screen } from '@testing-library/react-native';

import { CompareScreen } from './CompareScreen';
import { buildAxes, buildBrand, buildBrandSummary, buildVariant } from '../../../test/factories';
import { mockApi, mockList } from '../../../test/mockApi';
import { pressButton, renderScreen } from '../../../test/render';

const canarias = buildVariant();

function buildPlayadito(overrides) {
  const brand = buildBrandSummary({ id: 'brand-playadito', name: 'Playadito' });
  return buildVariant({ id: 'variant-playadito', brand, ...overrides });
}

function renderComparison(second) {
  mockApi.onGet(`/variants/${canarias.id}`).reply(200, canarias);
  mockApi.onGet('/variants/variant-playadito').reply(200, second);
  return renderScreen(CompareScreen, { params: { firstId: canarias.id, secondId: second?.id } });
}

it('names the axes that differ by 0.5 or more', async () => {
  await renderComparison(
    buildPlayadito({ axes: { smoothness: 4.7, bitterness: 3.8, intensity: 4, value: 4.4 } }),
  );

  expect(
    screen.getByText('Canarias is more bitter and more intense. Playadito is much smoother.'),
  ).toBeOnTheScreen();
});

it('says when no axis differs', async () => {
  await renderComparison(buildPlayadito({ axes: buildAxes({ value: 4.4 }) }));

  expect(screen.getByText('Drinkers rate these two very much alike.')).toBeOnTheScreen();
});

it('shows "Not enough ratings" for a variant below 3 reviews', async () => {
  await renderComparison(buildPlayadito({ axes: null, reviewCount: 2 }));

  expect(screen.getByText('Playadito Tradicional: Not enough ratings')).toBeOnTheScreen();
});

it('offers variants of the same brand first', async () => {
  const serena = buildVariant({ id: 'variant-serena', name: 'Serena' });
  mockList('/brands', [
    buildBrand({ id: 'brand-playadito', variants: [buildPlayadito()] }),
    buildBrand({ variants: [canarias, serena] }),
  ]);
  await renderComparison();

  await pressButton('Choose a yerba');

  const [firstOption] = screen.getAllByRole('button', { name: /^(Canarias|Playadito)/ });
  expect(firstOption).toHaveAccessibleName('Canarias Serena');
});
