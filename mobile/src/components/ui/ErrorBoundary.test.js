import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/render';

function BrokenScreen() {
  throw new Error('Render failed');
}

it('offers a restart after a render error', async () => {
  // React logs the caught error.
  console.error.mockImplementation(jest.fn());

  await renderWithProviders(<BrokenScreen />);

  expect(screen.getByRole('button', { name: 'Start again' })).toBeOnTheScreen();
});
