import { StatisticsScreen } from './StatisticsScreen';

export const statisticsRoutes = [
  { name: 'Statistics', component: StatisticsScreen, path: 'statistics' },
];
