import { buildComment, buildUserListing, OTHER_USER } from './communityFactories';
import { buildRecommendations, buildStatistics, buildTasteMatch } from './discoveryFactories';
import {
  buildAccount,
  buildBadge,
  buildBrand,
  buildCheckin,
  buildProfile,
  buildReview,
  buildVariant,
} from './factories';
import { buildStoreTarget } from './moderationFactories';
import { renderScreen } from './render';
import { buildRonda, buildRondaMember } from './rondaFactories';
import { buildCity, buildOnlineStore, buildStore } from './storeFactories';
import { buildStory } from './storyFactories';
import { STACK_ROUTES } from '../src/navigation/routes';
import { TAB_ROUTES } from '../src/navigation/tabRoutes';

const ROUTES = [...TAB_ROUTES, ...STACK_ROUTES];
export const ROUTE_NAMES = ROUTES.map(({ name }) => name);

/** Each screen reads its own subset. */
const ROUTE_PARAMS = {
  brandId: 'brand-canarias',
  code: 'ABCD2345',
  date: '2027-03-10',
  direction: 'followers',
  email: 'lucia@example.com',
  firstId: 'variant-tradicional',
  postId: 'review-1',
  queueName: 'pending_stores',
  rondaId: 'ronda-1',
  searchText: '',
  storeId: 'store-1',
  storyId: 'story-1',
  targetId: 'store-1',
  targetType: 'store',
  url: '/media/photo-1',
  userId: 'user-thiago',
  variantId: 'variant-tradicional',
};

function buildPage(...items) {
  return { items, nextCursor: null };
}

const REVIEW = buildReview({ reactionCounts: { like: 1, love: 0, mate: 0 }, commentCount: 1 });
const RONDA = buildRonda({ role: 'owner', ownerId: 'user-lucia' });
const TARGET = buildStoreTarget();

/** Keys are URL patterns, in which `*` matches one segment. The first match applies. */
const RESPONSE_BODIES = {
  '/blocks': buildPage(OTHER_USER),
  '/brands': buildPage(buildBrand()),
  '/brands/*': buildBrand(),
  '/cities(/suggestions)?': buildPage(buildCity()),
  '/feed': buildPage(REVIEW),
  '/invite/ronda': buildRonda({ role: null }),
  '/me': buildAccount(),
  '/me/(recent-variants|wishlist)': buildPage(buildVariant()),
  '/me/notification-settings': { mutedTypes: [] },
  '/me/recommendations': buildRecommendations(),
  '/me/rondas': buildPage(RONDA),
  '/me/statistics': buildStatistics(),
  '/me/suggested-users': buildPage(buildUserListing()),
  '/moderation/(actions|queues)': buildPage(),
  '/moderation/merges/preview': { duplicate: TARGET, survivor: TARGET, referenceCounts: {} },
  '/moderation/queues/*': buildPage(TARGET),
  '/moderation/targets/*/*': TARGET,
  '/moderation/targets/*/*/merge-candidates': buildPage(TARGET),
  '/moderation/targets/*/*/reports': buildPage(),
  '/notifications': buildPage(),
  '/notifications/unread-count': { unreadCount: 0 },
  '/operator': { contactEmail: null },
  '/posts/*': REVIEW,
  '/posts/*/comments': buildPage(buildComment()),
  '/posts/*/reactions': buildPage(),
  '/rondas': buildPage(buildRonda({ id: 'ronda-2', name: 'Primeros Mates', role: null })),
  '/rondas/*': RONDA,
  '/rondas/*/(bans|members)': buildPage(buildRondaMember(OTHER_USER)),
  '/rondas/*/invite': { inviteCode: 'ABCD2345', inviteUrl: 'mateada://invite?code=ABCD2345' },
  '/rondas/*/posts': buildPage(buildCheckin()),
  '/stores': { ...buildPage(buildStore()), isTruncated: false },
  '/stores/*': buildStore({ canEdit: true }),
  '/stories': buildPage(buildStory()),
  '/stories/*': buildStory(),
  '/stories/*/views': buildPage(),
  '/users': buildPage(buildUserListing()),
  '/users/*': buildProfile(),
  '/users/*/badges': buildPage(buildBadge()),
  '/users/*/calendar': { days: [], currentStreak: 0 },
  '/users/*/checkins': buildPage(buildCheckin()),
  '/users/*/followers': buildPage(buildUserListing()),
  '/users/*/reviews': buildPage(REVIEW),
  '/variants/*': buildVariant(),
  '/variants/*/match': { hasLikedReviews: true, match: buildTasteMatch() },
  '/variants/*/reviews': buildPage(REVIEW),
  '/variants/*/similar': buildPage(),
};

/** A `mockApi` reply for every GET request that a screen sends when it opens. */
export function findResponse({ url, params }) {
  if (params?.type === 'online') return [200, buildPage(buildOnlineStore())];
  const pattern = Object.keys(RESPONSE_BODIES).find((key) =>
    new RegExp(`^${key.replaceAll('*', '[^/]+')}$`).test(url),
  );
  // The app would catch a thrown error, whereas a console message fails the test.
  if (!pattern) console.error(`RESPONSE_BODIES has no pattern for url=${url}`);
  return [200, RESPONSE_BODIES[pattern]];
}

/** Renders a screen as a moderator who owns the Ronda, so that every screen has content. */
export function renderRoute(routeName) {
  const { component, isGuestOnly } = ROUTES.find(({ name }) => name === routeName);
  const user = isGuestOnly ? null : buildAccount({ isModerator: true });
  return renderScreen(component, { params: ROUTE_PARAMS, user });
}
