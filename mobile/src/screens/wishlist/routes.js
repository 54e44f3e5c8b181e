import { WishlistScreen } from './WishlistScreen';

export const wishlistRoutes = [{ name: 'Wishlist', component: WishlistScreen, path: 'wishlist' }];
