export const NOW = '2027-03-10T15:00:00Z';

export function buildAccount(overrides) {
  return {
    id: 'user-lucia',
    email: 'lucia@example.com',
    displayName: 'Lucía',
    bio: 'Amargo.',
    avatarMediaId: null,
    avatarUrl: null,
    language: 'en',
    isModerator: false,
    createdAt: NOW,
    ...overrides,
  };
}

export function buildUserSummary(overrides) {
  return { id: 'user-lucia', displayName: 'Lucía', avatarUrl: null, ...overrides };
}

export function buildAxes(overrides) {
  return { smoothness: 2.8, bitterness: 4.3, intensity: 4.7, value: 4, ...overrides };
}

export function buildProfile(overrides) {
  return {
    ...buildUserSummary(),
    bio: 'Amargo.',
    createdAt: NOW,
    followerCount: 128,
    followingCount: 94,
    isFollowed: false,
    followsViewer: false,
    checkinCount: 12,
    variantCount: 5,
    tasteProfile: { reviewCount: 4, axes: buildAxes() },
    ...overrides,
  };
}

export function buildBrandSummary(overrides) {
  return {
    id: 'brand-canarias',
    name: 'Canarias',
    country: 'UY',
    colors: ['#E8B923', '#2F6B3A'],
    ...overrides,
  };
}

export function buildVariant(overrides) {
  return {
    id: 'variant-tradicional',
    name: 'Tradicional',
    sortIndex: 0,
    style: 'traditional',
    status: 'active',
    hidden: false,
    rating: 4.4,
    reviewCount: 12,
    axes: buildAxes(),
    brand: buildBrandSummary(),
    ...overrides,
  };
}

export function buildBrand(overrides) {
  const { id, name, country, colors } = buildBrandSummary(overrides);
  const summary = { id, name, country, colors };
  return {
    ...summary,
    description: { en: 'Finely milled.', es: 'Molienda fina.' },
    status: 'active',
    hidden: false,
    rating: 4.4,
    reviewCount: 12,
    dominantAxis: 'intensity',
    variants: [buildVariant({ brand: summary })],
    ...overrides,
  };
}

function buildPostFields() {
  return {
    author: buildUserSummary(),
    variant: buildVariant(),
    mediaId: null,
    photoUrl: null,
    hidden: false,
    createdAt: NOW,
    reactionCounts: { like: 0, love: 0, mate: 0 },
    viewerReaction: null,
    commentCount: 0,
  };
}

export function buildReview(overrides) {
  return {
    ...buildPostFields(),
    id: 'review-1',
    type: 'review',
    text: 'Smoky and steady.',
    updatedAt: NOW,
    overall: 4,
    smoothness: 2,
    bitterness: 4,
    intensity: 5,
    value: 3,
    ...overrides,
  };
}

export function buildCheckin(overrides) {
  return {
    ...buildPostFields(),
    id: 'checkin-1',
    type: 'checkin',
    note: 'On the rambla.',
    audience: 'followers',
    consumedAt: NOW,
    localDate: '2027-03-10',
    store: null,
    rondas: [],
    ...overrides,
  };
}

export function buildBadge(overrides) {
  return { code: 'first_sip', target: 1, progress: 1, earnedAt: NOW, ...overrides };
}
