import { CheckinScreen } from './CheckinScreen';
import { DayCheckinsScreen } from './DayCheckinsScreen';

export const checkinRoutes = [
  { name: 'Checkin', component: CheckinScreen, isForm: true },
  { name: 'DayCheckins', component: DayCheckinsScreen },
];
