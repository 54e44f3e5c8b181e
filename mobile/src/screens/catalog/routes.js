import { BrandDetailScreen } from './BrandDetailScreen';
import { CompareScreen } from './CompareScreen';

export const catalogRoutes = [
  { name: 'BrandDetail', component: BrandDetailScreen, path: 'brands/:brandId' },
  { name: 'Compare', component: CompareScreen, path: 'compare' },
];
