import { screen } from '@testing-library/react-native';

import { buildBadge, buildBrand, buildReview } from '../../../test/factories';
import { getRequestBodies, mockApi, mockList } from '../../../test/mockApi';
import { acceptPosts, TestDevice } from '../../../test/offline';
import { advanceTime, fillField, pressButton, pressControl } from '../../../test/render';

const OWN_REVIEWS_URL = '/users/user-lucia/reviews';
const FORM_RATINGS = { overall: 5, smoothness: 3, bitterness: 3, intensity: 3, value: 3 };

let device;

async function openBrand(ownReviews) {
  device = await TestDevice.createSignedIn();
  mockList('/brands', [buildBrand()]);
  mockApi.onGet('/brands/brand-canarias').reply(200, buildBrand());
  mockList(OWN_REVIEWS_URL, ownReviews);
  await device.renderApp();
  await pressControl('tab', 'Brands');
  await pressButton(/Canarias/);
  await advanceTime();
}

async function writeReview(text) {
  await pressButton('Write review');
  await pressControl('radio', '5 stars');
  await fillField('Your review', text);
  await pressButton('Post review');
}

async function editReview(text) {
  await pressButton('Edit review');
  await fillField('Your review', text);
  await pressButton('Save changes');
}

async function reconnectWithReviews(ownReviews, badges = []) {
  await device.setIsOnline(true, () => {
    mockApi.onGet('/brands/brand-canarias').reply(200, buildBrand());
    mockList(OWN_REVIEWS_URL, ownReviews);
    mockList('/users/user-lucia/badges', badges);
    acceptPosts();
  });
}

function listSentTexts() {
  return getRequestBodies('post', '/reviews').map((body) => body.text);
}

it('starts an online edit from the current review, not the cached one', async () => {
  await openBrand([buildReview({ text: 'Cached' })]);
  mockList(OWN_REVIEWS_URL, [buildReview({ text: 'Current' })]);

  await pressButton('Edit review');

  expect(await screen.findByLabelText('Your review')).toHaveDisplayValue('Current');
});

it('posts an offline edit of a review that has not changed since', async () => {
  await openBrand([buildReview()]);
  await device.setIsOnline(false);
  await editReview('Edited');

  await reconnectWithReviews([buildReview()]);

  expect(listSentTexts()).toEqual(['Edited']);
});

it('does not replace an unseen review when the connection returns before submission', async () => {
  await openBrand([]);
  await device.setIsOnline(false);
  await pressButton('Write review');
  await pressControl('radio', '5 stars');
  await reconnectWithReviews([buildReview()]);

  await pressButton('Post review');

  expect(await screen.findByText('Not posted')).toBeOnTheScreen();
  expect(listSentTexts()).toEqual([]);
});

describe('a review written offline', () => {
  beforeEach(async () => {
    await openBrand([]);
    await device.setIsOnline(false);
    await writeReview('First ');
  });

  it('shows as pending on Brand Detail', () => {
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('posts only as its last edit', async () => {
    await editReview('Second');
    await editReview('Third');

    await reconnectWithReviews([]);

    expect(getRequestBodies('post', '/reviews')).toMatchObject([{ overall: 5, text: 'Third' }]);
  });

  it('replaces its own first version, whose response was lost', async () => {
    await editReview('Second');

    await reconnectWithReviews([buildReview({ ...FORM_RATINGS, text: 'First' })]);

    expect(listSentTexts()).toEqual(['Second']);
  });

  it('shows the badge of an attempt whose response was lost', async () => {
    const badges = [
      buildBadge({ earnedAt: '2027-01-01T00:00:00Z' }),
      buildBadge({ code: 'critic' }),
    ];

    await reconnectWithReviews([buildReview({ ...FORM_RATINGS, text: 'First' })], badges);

    expect(await screen.findByRole('heading', { name: 'Critic' })).toBeOnTheScreen();
  });

  it('stays pending while the posted review cannot be read', async () => {
    await device.setIsOnline(true, () => {
      mockApi.onGet().networkError();
      acceptPosts();
    });

    expect(screen.getByText('Pending')).toBeOnTheScreen();
    expect(listSentTexts()).toEqual([]);
  });

  it('replaces a review that the phone has not seen only after "Replace"', async () => {
    await reconnectWithReviews([buildReview({ text: 'From another phone' })]);
    expect(screen.getByText(/^You already posted a different review/)).toBeOnTheScreen();
    expect(listSentTexts()).toEqual([]);

    await pressButton('Replace');

    expect(listSentTexts()).toEqual(['First ']);
  });
});
