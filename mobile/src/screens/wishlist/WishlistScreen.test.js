import { screen } from '@testing-library/react-native';

import { WishlistScreen } from './WishlistScreen';
import { buildVariant } from '../../../test/factories';
import { mockApi, mockList } from '../../../test/mockApi';
import { pressButton, renderScreen } from '../../../test/render';

beforeEach(() => mockList('/me/wishlist', [buildVariant()]));

it('opens a saved variant', async () => {
  const { onNavigate } = await renderScreen(WishlistScreen);

  await pressButton('Canarias Tradicional');

  expect(onNavigate).toHaveBeenCalledWith('BrandDetail', {
    brandId: 'brand-canarias',
    variantId: 'variant-tradicional',
  });
});

it('shows the empty state after the last variant is removed', async () => {
  mockApi.onDelete('/me/wishlist/variant-tradicional').reply(204);
  await renderScreen(WishlistScreen);

  await pressButton('Remove Canarias Tradicional from your list');

  expect(screen.getByText('Nothing to try yet')).toBeOnTheScreen();
});

it('offers a guest an account', async () => {
  await renderScreen(WishlistScreen, { user: null });

  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});
