import { screen } from '@testing-library/react-native';

import { GuideScreen } from './GuideScreen';
import { pressControl, renderScreen } from '../../../test/render';

it.each([
  ['Mate', 'Fill the gourd'],
  ['Tereré', 'Chill the water'],
  ['Chimarrão', 'Build the wall'],
])('shows the translated steps for %s', async (preparation, expectedStep) => {
  await renderScreen(GuideScreen, { user: null });

  await pressControl('radio', preparation);

  expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  expect(screen.queryAllByText(/^guide\./)).toEqual([]);
});

it('shows mate for an unknown preparation in a link', async () => {
  await renderScreen(GuideScreen, { params: { preparation: 'coffee' } });

  expect(screen.getByRole('radio', { name: 'Mate' })).toBeChecked();
});
