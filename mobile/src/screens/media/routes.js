import { PhotoScreen } from './PhotoScreen';

export const mediaRoutes = [{ name: 'Photo', component: PhotoScreen, isForm: true }];
