import { BrandDetailScreen } from './BrandDetailScreen';
import { CompareScreen } from './CompareScreen';
import { AddYerbaScreen } from './form/AddYerbaScreen';
import { EditBrandScreen } from './form/EditBrandScreen';
import { EditVariantScreen } from './form/EditVariantScreen';

export const catalogRoutes = [
  { name: 'BrandDetail', component: BrandDetailScreen, path: 'brands/:brandId' },
  { name: 'Compare', component: CompareScreen, path: 'compare' },
  { name: 'AddYerba', component: AddYerbaScreen, isForm: true },
  { name: 'EditBrand', component: EditBrandScreen, isForm: true },
  { name: 'EditVariant', component: EditVariantScreen, isForm: true },
];
