import { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

test('a reported review is hidden by a moderator', async ({
  api,
  app,
  browser,
  otherApp: moderatorApp,
  page,
}) => {
  const author = await api.createUser('Spam Author');
  const text = 'Cheap followers at followers.example';
  const review = await api.createReview(author, await api.findVariant('Canarias', 'Serena'), {
    text,
  });
  await app.openPath(`/posts/${review.id}`, await api.createUser());
  await app.pressButton('More options');
  await app.pressButton('Report');
  await app.selectOption('Spam or advertising');
  await app.fillField('Details (optional)', 'Not about yerba.');
  await app.pressButton('Send report');
  await expect(app.getByText('Thanks. Your report was sent.')).toBeVisible();

  const moderator = await api.createUser('Marta', { isModerator: true });
  await moderatorApp.openPath('/settings', moderator);
  await moderatorApp.pressButton('Moderation');
  await moderatorApp.pressButton(/^Reports/);
  await moderatorApp.pressButton(/Cheap followers/);
  await expect(moderatorApp.getByText(/Not about yerba/)).toBeVisible();
  await moderatorApp.pressAndConfirm('Hide');
  await expect(moderatorApp.getByRole('button', 'Unhide')).toBeVisible();

  await page.goto(`/posts/${review.id}`);
  await expect(app.getByText('Nothing here')).toBeVisible();
  const authorApp = new AppDriver(await browser.newPage());
  await authorApp.openPath(`/posts/${review.id}`, author);
  await expect(authorApp.getByText('Hidden by a moderator')).toBeVisible();
  await authorApp.page.close();
});

test('a duplicate store is merged with its stock and check-ins', async ({ api, app, page }) => {
  const session = await api.createUser();
  const variant = await api.findVariant('Canarias', 'Serena');
  const createStore = (fields) =>
    api.sendRequest('POST', '/stores', {
      session,
      data: { type: 'tea_shop', address: 'Rua Ferreira Borges 12, Coimbra', ...fields },
    });
  const survivor = await createStore({ name: 'Ervanária Tejo' });
  const duplicate = await createStore({ name: 'Ervanaria do Tejo', variantIds: [variant.id] });
  await api.createCheckin(session, variant, { storeId: duplicate.id });
  await app.openPath('/moderation', await api.createUser('Marta', { isModerator: true }));

  await app.pressButton(/^New stores/);
  await app.pressButton(/Ervanaria do Tejo/);
  await app.pressButton('Merge a duplicate');
  await app.pressButton(/Ervanária Tejo/);
  await expect(app.getByText('1 check-in')).toBeVisible();
  await app.pressAndConfirm('Merge');

  await expect(app.getByRole('button', 'Approve')).toBeVisible();
  await expect(app.getByText(survivor.name)).toBeVisible();
  await page.goto(`/stores/${duplicate.id}`);
  await expect(app.getByRole('heading', survivor.name)).toBeVisible();
  await expect(app.getByRole('button', /Canarias Serena/)).toBeVisible();
});

test('a yerba added from the picker is usable at once, and listed after approval', async ({
  api,
  app,
  page,
}) => {
  await app.openPath('/profile', await api.createUser('Marta', { isModerator: true }));
  await app.selectTab('Feed');
  await app.pressButton('Check in');
  await app.pressButton(/Choose a yerba/);
  await app.fillField('Search brands and variants', 'loma alta');
  await app.pressButton('Add a yerba');
  await app.fillField('Variant', 'Ahumada');
  await app.getByRole('combobox', 'Country of origin').selectOption('PY');
  await app.pressButton('Add yerba');
  await expect(app.getByRole('radio', 'Loma Alta Ahumada')).toBeChecked();
  expect(await api.findVariant('Loma Alta', 'Ahumada')).toBeUndefined();

  await page.goto('/moderation');
  await app.pressButton(/^New brands/);
  await app.pressButton(/Loma Alta/);
  await app.pressButton('Approve');

  await expect(app.getByText('Approved')).toBeVisible();
  expect(await api.findVariant('Loma Alta', 'Ahumada')).toMatchObject({ status: 'active' });
});
