import { expect, test } from '../support/fixtures';

async function createVariantWithReviews(api, ratings) {
  const variant = await api.findUnreviewedVariant();
  for (const overrides of ratings)
    await api.createReview(await api.createUser(), variant, overrides);
  return variant;
}

test('3. Axis averages', async ({ api, app }) => {
  const variant = await createVariantWithReviews(api, [
    { smoothness: 3 },
    { smoothness: 4 },
    { smoothness: 5 },
  ]);

  await app.openVariant(variant);

  await expect(app.getByRole('img', /^Smoothness 4\.0,/)).toBeVisible();
});

test('4. Too few ratings', async ({ api, app }) => {
  const variant = await createVariantWithReviews(api, [{}, {}]);

  await app.openVariant(variant);

  await expect(app.getByText('Not enough ratings')).toBeVisible();
});

test('5. One review per variant', async ({ api, app }) => {
  const session = await api.createUser();
  const variant = await api.findUnreviewedVariant();
  await api.createReview(session, variant, { overall: 2, bitterness: 5, text: 'Too bitter.' });
  await app.openVariant(variant, session);

  await app.pressButton('Edit review');
  await expect(app.getByRole('radio', '2 stars')).toBeChecked();
  await expect(app.getByRole('slider', 'Bitterness')).toHaveAttribute('aria-valuenow', '5');
  await expect(app.getByRole('textbox', 'Your review')).toHaveValue('Too bitter.');
  await app.fillField('Your review', 'It grew on me.');
  await app.pressButton('Save changes');

  await expect(app.getByRole('article')).toHaveText([/It grew on me\./]);
});

test('The focused review text stays in view when the viewport shrinks', async ({ api, app }) => {
  await app.openVariant(await api.findUnreviewedVariant(), await api.createUser());
  await app.pressButton('Write review');
  const textField = app.getByRole('textbox', 'Your review');
  await textField.click();

  // The height that remains above a phone's keyboard.
  await app.page.setViewportSize({ width: 390, height: 500 });

  await expect(textField).toBeInViewport({ ratio: 1 });
});
