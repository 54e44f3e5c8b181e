import { fireEvent, screen } from '@testing-library/react-native';

import { WriteReviewScreen } from './WriteReviewScreen';
import { buildReview, buildVariant } from '../../../test/factories';
import { getRequestBodies, mockApi, mockList } from '../../../test/mockApi';
import {
  fillField,
  pressButton,
  pressControl,
  PREVIOUS_SCREEN_TEXT,
  renderScreen,
} from '../../../test/render';

function renderForm(existingReviews = []) {
  mockApi.onGet('/variants/variant-tradicional').reply(200, buildVariant());
  mockList('/users/user-lucia/reviews', existingReviews);
  mockApi.onPost('/reviews').reply(200, { post: buildReview(), earnedBadges: [] });
  return renderScreen(WriteReviewScreen, { params: { variantId: 'variant-tradicional' } });
}

it('posts the ratings and the text', async () => {
  await renderForm();
  await pressControl('radio', '5 stars');
  fireEvent(screen.getByLabelText('Bitterness'), 'valueChange', 4);
  await fillField('Your review', 'Smoky.');

  await pressButton('Post review');

  expect(getRequestBodies('post', '/reviews')).toMatchObject([
    { variantId: 'variant-tradicional', overall: 5, smoothness: 3, bitterness: 4, text: 'Smoky.' },
  ]);
});

it('requires an overall rating', async () => {
  await renderForm();

  await pressButton('Post review');

  expect(screen.getByRole('alert')).toHaveTextContent('Tap a star to rate it.');
});

it('pre-fills an existing review', async () => {
  await renderForm([buildReview({ overall: 2, text: 'Too bitter.' })]);

  expect(screen.getByRole('radio', { name: '2 stars' })).toBeChecked();
  expect(screen.getByLabelText('Your review')).toHaveDisplayValue('Too bitter.');
});

it('counts an emoji as one character', async () => {
  await renderForm();

  await fillField('Your review', ' 🧉🧉 ');

  expect(screen.getByText('2 / 1,000')).toBeOnTheScreen();
});

it('closes after saving', async () => {
  await renderForm([buildReview()]);
  await fillField('Your review', 'Edited.');

  await pressButton('Save changes');

  expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

it('asks before discarding input', async () => {
  await renderForm();
  await fillField('Your review', 'Unsaved.');

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});
