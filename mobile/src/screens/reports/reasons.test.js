import { screen } from '@testing-library/react-native';

import { ReportScreen } from './ReportScreen';
import { renderScreen } from '../../../test/render';

function renderReport(targetType) {
  return renderScreen(ReportScreen, { params: { targetType, targetId: 'target-1' } });
}

it.each([
  ['store', 6],
  ['brand', 5],
  ['comment', 3],
])('offers a %s %i reasons', async (targetType, reasonCount) => {
  await renderReport(targetType);

  expect(screen.getAllByRole('radio')).toHaveLength(reasonCount);
});

it('words "incorrect" for a brand', async () => {
  await renderReport('brand');

  expect(screen.getByText('Wrong name, country or variant')).toBeOnTheScreen();
});
