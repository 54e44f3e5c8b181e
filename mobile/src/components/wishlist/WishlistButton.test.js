import { screen } from '@testing-library/react-native';

import { WishlistButton } from './WishlistButton';
import { buildVariant } from '../../../test/factories';
import { getRequestBodies, mockApi, mockList } from '../../../test/mockApi';
import { pressButton, renderScreen } from '../../../test/render';

const SAVE_LABEL = 'Save Canarias Tradicional to try';
const REMOVE_LABEL = 'Remove Canarias Tradicional from your list';

function renderButton(options) {
  return renderScreen(() => <WishlistButton variant={buildVariant()} />, options);
}

beforeEach(() => mockList('/me/wishlist', []));

it('saves the variant', async () => {
  mockApi.onPost('/me/wishlist').reply(204);
  await renderButton();

  await pressButton(SAVE_LABEL);

  expect(getRequestBodies('post', '/me/wishlist')).toEqual([{ variantId: 'variant-tradicional' }]);
  expect(screen.getByRole('button', { name: REMOVE_LABEL })).toBeOnTheScreen();
});

it('reverts and shows the error when saving fails', async () => {
  mockApi.onPost('/me/wishlist').networkError();
  await renderButton();

  await pressButton(SAVE_LABEL);

  expect(screen.getByRole('button', { name: SAVE_LABEL })).toBeOnTheScreen();
  expect(screen.getByText(/can't reach Mateada/)).toBeOnTheScreen();
});

it('finds the variant on a later page of the wishlist', async () => {
  const firstPage = { items: [buildVariant({ id: 'variant-serena' })], nextCursor: 'next' };
  const secondPage = { items: [buildVariant()], nextCursor: null };
  mockApi
    .onGet('/me/wishlist')
    .reply(({ params }) => [200, params.cursor ? secondPage : firstPage]);

  await renderButton();

  expect(await screen.findByRole('button', { name: REMOVE_LABEL })).toBeOnTheScreen();
});

it('opens sign-in for a guest', async () => {
  const { onNavigate } = await renderButton({ user: null });

  await pressButton(SAVE_LABEL);

  expect(onNavigate).toHaveBeenCalledWith('SignIn', undefined);
});
