import { screen } from '@testing-library/react-native';

import { TargetScreen } from './TargetScreen';
import { buildUserSummary, NOW } from '../../../test/factories';
import { getRequestBodies, mockApi, mockList } from '../../../test/mockApi';
import {
  buildStoreTarget,
  buildTarget,
  renderAsModerator,
} from '../../../test/moderationFactories';
import { pressButton, PREVIOUS_SCREEN_TEXT } from '../../../test/render';

const ACTIONS_URL = '/moderation/actions';
const HIDDEN_TARGET = buildTarget({ hidden: true, availableActions: ['unhide'] });

function mockTarget(target, reports = []) {
  const url = `/moderation/targets/${target.type}/${target.id}`;
  mockApi.onGet(url).reply(200, target);
  mockList(`${url}/reports`, reports);
}

function renderTarget(target, reports) {
  mockTarget(target, reports);
  mockApi.onPost(ACTIONS_URL).reply(204, null);
  return renderAsModerator(TargetScreen, { targetType: target.type, targetId: target.id });
}

it('lists who reported the target and why', async () => {
  const report = {
    id: 'report-1',
    reporter: buildUserSummary(),
    reason: 'spam',
    details: 'An advert.',
    createdAt: NOW,
  };

  await renderTarget(buildTarget(), [report]);

  expect(screen.getByText('An advert. Lucía · now')).toBeOnTheScreen();
});

it('hides after a confirmation, and then offers to unhide', async () => {
  await renderTarget(buildTarget());
  mockTarget(HIDDEN_TARGET);

  await pressButton('Hide');
  await pressButton('Hide');

  expect(getRequestBodies('post', ACTIONS_URL)).toEqual([
    { type: 'hide', targetType: 'review', targetId: 'review-1' },
  ]);
  expect(screen.getByRole('button', { name: 'Unhide' })).toBeOnTheScreen();
});

it('sends no suspension when its confirmation is cancelled', async () => {
  await renderTarget(buildTarget({ type: 'user', postId: null, availableActions: ['suspend'] }));

  await pressButton('Suspend');
  await pressButton('Cancel');

  expect(getRequestBodies('post', ACTIONS_URL)).toEqual([]);
});

it.each([
  ['Approve', 'approve'],
  ['Reopen', 'reopen'],
  ['Unhide', 'unhide'],
  ['Reinstate', 'reinstate'],
  ['Dismiss', 'dismiss'],
])('sends "%s" and goes back', async (label, type) => {
  await renderTarget(buildTarget({ availableActions: [type] }));

  await pressButton(label);

  expect(getRequestBodies('post', ACTIONS_URL)).toMatchObject([{ type }]);
  expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

it('shows the new state when another moderator decided first', async () => {
  await renderTarget(buildTarget());
  mockTarget(HIDDEN_TARGET);
  mockApi.onPost(ACTIONS_URL).reply(409, { code: 'moderation_action_unavailable', fields: [] });

  await pressButton('Dismiss');

  expect(screen.getByRole('alert')).toHaveTextContent(/changed in the meantime/);
  expect(screen.getByText('Hidden by a moderator')).toBeOnTheScreen();
});

it.each([
  ['See it in the app', 'StoreDetail', { storeId: 'store-1' }],
  ['Edit', 'EditStore', { storeId: 'store-1' }],
  ['Merge a duplicate', 'MergeCandidates', { targetType: 'store', targetId: 'store-1' }],
  [/Review the author/, 'ModerationTarget', { targetType: 'user', targetId: 'user-thiago' }],
])('opens "%s"', async (label, routeName, params) => {
  const { onNavigate } = await renderTarget(buildStoreTarget());

  await pressButton(label);

  expect(onNavigate).toHaveBeenCalledWith(routeName, params);
});

it('has no link to content that its own screen would refuse', async () => {
  await renderTarget(buildTarget({ isViewable: false }));

  expect(screen.queryByText('See it in the app')).not.toBeOnTheScreen();
});

it('starts a reported video paused', async () => {
  await renderTarget(buildTarget({ type: 'story', mediaUrl: '/media/1', mediaType: 'video' }));

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it('says when the target is gone', async () => {
  mockApi.onGet(/targets/).reply(404, { code: 'moderation_target_not_found', fields: [] });

  await renderAsModerator(TargetScreen, { targetType: 'review', targetId: 'review-1' });

  expect(screen.getByText(/no longer under review/)).toBeOnTheScreen();
});
