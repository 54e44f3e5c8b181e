import { screen } from '@testing-library/react-native';

import { AppText } from './AppText';
import { RelativeTime } from './RelativeTime';
import { NOW } from '../../../test/factories';
import { advanceTime, renderWithProviders } from '../../../test/render';

it('updates while it stays mounted', async () => {
  await renderWithProviders(
    <AppText>
      <RelativeTime time={NOW} />
    </AppText>,
  );

  await advanceTime(5 * 60_000);

  expect(screen.getByText('5 min')).toBeOnTheScreen();
});
