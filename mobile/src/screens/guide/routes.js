import { GuideScreen } from './GuideScreen';

export const guideRoutes = [{ name: 'Guide', component: GuideScreen, path: 'guide' }];
