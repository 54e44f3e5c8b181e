import { buildAccount, buildBrandSummary, buildUserSummary, NOW } from './factories';
import { renderScreen } from './render';

export function renderAsModerator(component, params) {
  return renderScreen(component, { params, user: buildAccount({ isModerator: true }) });
}

export function buildTarget(overrides) {
  return {
    id: 'review-1',
    type: 'review',
    title: 'Canarias Tradicional',
    text: 'Buy followers here.',
    mediaUrl: null,
    mediaType: null,
    author: buildUserSummary({ id: 'user-thiago', displayName: 'Thiago' }),
    brand: buildBrandSummary(),
    postId: 'review-1',
    status: 'active',
    hidden: false,
    isViewable: true,
    createdAt: NOW,
    reportCount: 2,
    reportReasons: ['spam'],
    availableActions: ['dismiss', 'hide'],
    ...overrides,
  };
}

export function buildStoreTarget(overrides) {
  return buildTarget({
    id: 'store-1',
    type: 'store',
    title: 'Casa Verda',
    text: 'Verdi 48, Barcelona',
    brand: null,
    postId: null,
    status: 'pending',
    reportCount: 0,
    reportReasons: [],
    availableActions: ['approve', 'hide', 'edit', 'merge'],
    ...overrides,
  });
}
