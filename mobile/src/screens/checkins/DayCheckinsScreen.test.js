import { screen } from '@testing-library/react-native';

import { DayCheckinsScreen } from './DayCheckinsScreen';
import { getRequests } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';

beforeEach(() =>
  renderScreen(DayCheckinsScreen, { params: { userId: 'user-1', date: '2027-03-09' } }),
);

it('requests the check-ins of its date', () => {
  expect(getRequests('get', '/users/user-1/checkins')[0].params.date).toBe('2027-03-09');
});

it('shows the date without shifting it to UTC', () => {
  expect(screen.getByRole('heading', { name: '9 March 2027' })).toBeOnTheScreen();
});
