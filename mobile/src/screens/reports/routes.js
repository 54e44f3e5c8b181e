import { ReportScreen } from './ReportScreen';

export const reportRoutes = [{ name: 'Report', component: ReportScreen, isForm: true }];
