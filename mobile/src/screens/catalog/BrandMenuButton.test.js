import { screen } from '@testing-library/react-native';

import { BrandDetailScreen } from './BrandDetailScreen';
import { buildAccount, buildBrand, buildVariant } from '../../../test/factories';
import { mockApi, mockList } from '../../../test/mockApi';
import { pressButton, renderScreen } from '../../../test/render';

const PENDING_BRAND = buildBrand({
  status: 'pending',
  variants: [buildVariant({ status: 'pending' })],
});

function renderBrand(brand, { listedBrands = [brand], ...options } = {}) {
  mockApi.onGet('/brands/brand-canarias').reply(200, brand);
  mockList('/brands', listedBrands);
  return renderScreen(BrandDetailScreen, { params: { brandId: brand.id }, ...options });
}

it.each([
  ['brand', { hidden: true }],
  ['variant', { variants: [buildVariant({ hidden: true })] }],
])('labels a hidden %s', async (_entryType, overrides) => {
  await renderBrand(buildBrand(overrides));

  expect(screen.getByText('Hidden by a moderator')).toBeOnTheScreen();
});

it('labels a pending brand', async () => {
  await renderBrand(PENDING_BRAND);

  expect(screen.getByText(/^Pending/)).toBeOnTheScreen();
});

it.each([
  ['Edit brand', 'EditBrand', { brandId: 'brand-canarias' }],
  ['Edit variant', 'EditVariant', { variantId: 'variant-tradicional' }],
  ['Add a variant', 'AddYerba', { searchText: 'Canarias' }],
  ['Report', 'Report', { targetType: 'brand', targetId: 'brand-canarias' }],
])('offers "%s" to the author of a pending brand', async (label, routeName, params) => {
  const { onNavigate } = await renderBrand(PENDING_BRAND);

  await pressButton('More options');
  await pressButton(label);

  expect(onNavigate).toHaveBeenCalledWith(routeName, params);
});

it("offers no edit of another user's pending brand", async () => {
  await renderBrand(PENDING_BRAND, { listedBrands: [] });

  await pressButton('More options');

  expect(screen.queryByRole('button', { name: /^Edit/ })).not.toBeOnTheScreen();
});

it('offers no edit of a hidden brand', async () => {
  await renderBrand({ ...PENDING_BRAND, hidden: true });

  await pressButton('More options');

  expect(screen.queryByRole('button', { name: 'Edit brand' })).not.toBeOnTheScreen();
});

it('lets a moderator open the selected variant', async () => {
  const { onNavigate } = await renderBrand(buildBrand(), {
    user: buildAccount({ isModerator: true }),
  });

  await pressButton('More options');
  await pressButton('Moderate “Tradicional”');

  expect(onNavigate).toHaveBeenCalledWith('ModerationTarget', {
    targetType: 'variant',
    targetId: 'variant-tradicional',
  });
});
