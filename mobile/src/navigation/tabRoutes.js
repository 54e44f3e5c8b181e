import { BrandsScreen } from '../screens/catalog/BrandsScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { RondasScreen } from '../screens/rondas/RondasScreen';
import { StoreFinderScreen } from '../screens/stores/finder/StoreFinderScreen';
import { OwnProfileScreen } from '../screens/users/OwnProfileScreen';

export const TAB_ROUTES = [
  { name: 'Feed', component: FeedScreen, path: 'feed', icon: 'home' },
  { name: 'Map', component: StoreFinderScreen, path: 'map', icon: 'map' },
  { name: 'Brands', component: BrandsScreen, path: 'brands', icon: 'leaf' },
  { name: 'Rondas', component: RondasScreen, path: 'rondas', icon: 'people' },
  { name: 'Profile', component: OwnProfileScreen, path: 'profile', icon: 'person-circle' },
];
