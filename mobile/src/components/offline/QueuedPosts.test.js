import { fireEvent, screen } from '@testing-library/react-native';

import { NOW } from '../../../test/factories';
import { getRequestBodies, mockApi, mockList } from '../../../test/mockApi';
import { acceptPosts, TestDevice } from '../../../test/offline';
import { advanceTime, fillField, pressButton, pressControl } from '../../../test/render';

let device;

async function renderRefusedCheckin(status, code) {
  mockApi.onPost('/checkins').reply(status, { code });
  await device.renderApp();
  acceptPosts();
}

async function resubmitCheckin() {
  jest.setSystemTime(new Date('2027-04-20T15:00:00Z'));
  await pressButton('Edit');
  await fillField('Note', 'Edited');
  await pressButton('Check in');
  await advanceTime();
  return getRequestBodies('post', '/checkins')[1];
}

beforeEach(async () => {
  for (const url of ['/feed', '/stories', '/me/suggested-users']) mockList(url, []);
  device = await TestDevice.createSignedIn();
  await device.enqueueCheckin('first');
});

it('shows the newest three posts until it is expanded', async () => {
  await device.setIsOnline(false);
  for (const id of ['second', 'third', 'fourth']) await device.enqueueCheckin(id);
  await device.renderApp();
  expect(screen.queryByText('first')).toBeNull();

  await pressButton('Show 1 more unsent post');

  expect(screen.getByText('first')).toBeOnTheScreen();
});

it('discards a pending check-in from its menu', async () => {
  await device.setIsOnline(false);
  await device.renderApp();
  await pressButton('More options');
  await pressButton('Discard');

  await pressButton('Discard');

  expect(device.listQueuedIds()).toEqual([]);
});

it('warns before a sign-out discards a post', async () => {
  await device.setIsOnline(false);
  await device.renderApp();
  await pressControl('tab', 'Profile');
  await pressButton('Settings');

  await pressButton('Sign out');

  expect(screen.getByText(/^1 post hasn't been sent yet/)).toBeOnTheScreen();
});

describe('a refused check-in', () => {
  beforeEach(() => renderRefusedCheckin(429, 'checkin_posting_limit'));

  it('shows the reason', () => {
    expect(screen.getByText(/^You've posted 60 check-ins/)).toBeOnTheScreen();
  });

  it('posts on Retry', async () => {
    await pressButton('Retry');

    expect(device.listQueuedIds()).toEqual([]);
  });

  it('is discarded only after a confirmation', async () => {
    await pressButton('Discard');
    expect(device.listQueuedIds()).toEqual(['first']);

    fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));
    await advanceTime();

    expect(device.listQueuedIds()).toEqual([]);
  });

  it('keeps its id and consumedAt when edited', async () => {
    expect(await resubmitCheckin()).toMatchObject({ id: 'first', consumedAt: NOW, note: 'Edited' });
    expect(device.listQueuedIds()).toEqual([]);
  });
});

it('gives an edited check-in a new id when its id was taken', async () => {
  await renderRefusedCheckin(409, 'checkin_id_taken');

  expect((await resubmitCheckin()).id).toMatch(/^[0-9a-f-]{36}$/);
});

it('gives an edited check-in the current date when it was too old', async () => {
  await renderRefusedCheckin(422, 'checkin_too_old');

  expect((await resubmitCheckin()).consumedAt).toMatch(/^2027-04-20/);
});
