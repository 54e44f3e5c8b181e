import { accountRoutes } from '../screens/accounts/routes';
import { authRoutes } from '../screens/auth/routes';
import { catalogRoutes } from '../screens/catalog/routes';
import { checkinRoutes } from '../screens/checkins/routes';
import { guideRoutes } from '../screens/guide/routes';
import { mediaRoutes } from '../screens/media/routes';
import { moderationRoutes } from '../screens/moderation/routes';
import { notificationRoutes } from '../screens/notifications/routes';
import { postRoutes } from '../screens/posts/routes';
import { recommendationRoutes } from '../screens/recommendations/routes';
import { reportRoutes } from '../screens/reports/routes';
import { reviewRoutes } from '../screens/reviews/routes';
import { rondaRoutes } from '../screens/rondas/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { statisticsRoutes } from '../screens/statistics/routes';
import { storeRoutes } from '../screens/stores/routes';
import { storyRoutes } from '../screens/stories/routes';
import { userRoutes } from '../screens/users/routes';
import { wishlistRoutes } from '../screens/wishlist/routes';

/**
 * The screens of the root stack, above the tabs.
 *
 * @type {{name: string, component: Function, path?: string, isForm?: boolean, isGuestOnly?: boolean}[]}
 * `path` is the deep link. A form slides up. A guest-only screen closes on sign-in.
 */
export const STACK_ROUTES = [
  ...accountRoutes,
  ...authRoutes,
  ...catalogRoutes,
  ...checkinRoutes,
  ...guideRoutes,
  ...mediaRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...postRoutes,
  ...recommendationRoutes,
  ...reportRoutes,
  ...reviewRoutes,
  ...rondaRoutes,
  ...settingsRoutes,
  ...statisticsRoutes,
  ...storeRoutes,
  ...storyRoutes,
  ...userRoutes,
  ...wishlistRoutes,
];
