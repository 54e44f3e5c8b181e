import { StoreDetailScreen } from './detail/StoreDetailScreen';
import { AddStoreScreen } from './form/AddStoreScreen';
import { EditStoreScreen } from './form/EditStoreScreen';
import { StoreHoursScreen } from './form/StoreHoursScreen';

export const storeRoutes = [
  { name: 'StoreDetail', component: StoreDetailScreen, path: 'stores/:storeId' },
  { name: 'AddStore', component: AddStoreScreen, isForm: true },
  { name: 'EditStore', component: EditStoreScreen, isForm: true },
  { name: 'StoreHours', component: StoreHoursScreen, isForm: true },
];
