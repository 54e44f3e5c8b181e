import { buildUserSummary, NOW } from './factories';

export function buildRonda(overrides) {
  return {
    id: 'ronda-1',
    name: 'Amargos del Sur',
    description: 'No sugar.',
    topic: 'friends',
    visibility: 'invite',
    memberCount: 8,
    role: 'member',
    ownerId: 'user-thiago',
    inviteCode: null,
    hidden: false,
    createdAt: NOW,
    memberPreview: [buildUserSummary()],
    newCheckinCount: 0,
    newStoryCount: 0,
    ...overrides,
  };
}

export function buildRondaMember(overrides) {
  return { ...buildUserSummary(), role: 'member', joinedAt: NOW, ...overrides };
}
