import { buildUserSummary, NOW } from './factories';

export const OTHER_USER = buildUserSummary({ id: 'user-thiago', displayName: 'Thiago' });

export function buildUserListing(overrides) {
  return { ...OTHER_USER, reviewCount: 42, isFollowed: false, ...overrides };
}

export function buildComment(overrides) {
  return {
    id: 'comment-1',
    postId: 'review-1',
    author: OTHER_USER,
    text: 'Salud!',
    hidden: false,
    createdAt: NOW,
    ...overrides,
  };
}
