import { buildUserSummary } from './factories';

/** An unseen photo story by Thiago, whose caption is its `id`. */
export function buildStory({ id = 'story-1', ...overrides } = {}) {
  return {
    id,
    author: buildUserSummary({ id: 'user-thiago', displayName: 'Thiago' }),
    mediaType: 'photo',
    mediaUrl: `/media/${id}`,
    durationSec: null,
    caption: id,
    audience: 'followers',
    ronda: null,
    hidden: false,
    createdAt: '2027-03-10T12:00:00Z',
    expiresAt: '2027-03-11T12:00:00Z',
    isSeen: false,
    viewCount: null,
    canRemove: false,
    ...overrides,
  };
}

export function buildOwnStory(overrides) {
  return buildStory({
    id: 'own',
    author: buildUserSummary(),
    isSeen: true,
    viewCount: 3,
    ...overrides,
  });
}

export function buildRondaStory(overrides) {
  return buildStory({
    id: 'ronda-story',
    author: buildUserSummary({ id: 'user-kasia', displayName: 'Kasia' }),
    audience: 'ronda',
    ronda: { id: 'ronda-amargos', name: 'Amargos' },
    ...overrides,
  });
}
