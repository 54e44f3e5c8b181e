import { expect, test } from '../support/fixtures';

function openQueue(app, t, queueName) {
  return app.pressButton(new RegExp(`^${t(`moderation.queues.${queueName}.title`)}`));
}

test.describe('as a moderator', () => {
  test.beforeEach(async ({ api, app }) => {
    await app.openPath('/moderation', await api.logInDemoUser('marta@example.com'));
  });

  test('Reports', async ({ app, captureScreen, t }) => {
    await captureScreen('moderation');
    await app.pressButton(t('moderation.log.title'));
    await captureScreen('moderation-log');
    await app.pressButton(t('common.back'));
    await openQueue(app, t, 'reports');
    await captureScreen('moderation-reports');
    await app.pressButton(/MATE70/);
    await expect(app.getByText(/Kasia Nowak/)).toBeVisible();
    await captureScreen('moderation-review');
    await app.pressButton(new RegExp(t('moderation.reviewAuthor')));
    await app.pressButton(t('moderation.actions.suspend.label'));
    await captureScreen('moderation-suspend');
  });

  test('Merging a brand', async ({ app, captureScreen, t }) => {
    await openQueue(app, t, 'pending_brands');
    await app.pressButton(/Playadita/);
    await captureScreen('moderation-brand');
    await app.pressButton(t('common.edit'));
    await captureScreen('yerba-edit-brand');
    await app.pressButton(t('common.close'));
    await app.pressButton(t('merges.action'));
    await captureScreen('moderation-merge-candidates');
    await app.pressButton(/Playadito/);
    await captureScreen('moderation-merge-preview');
  });

  test('Editing a variant', async ({ app, captureScreen, t }) => {
    await openQueue(app, t, 'pending_variants');
    await app.pressButton(/CBSé Menta/);
    await app.pressButton(t('common.edit'));
    await captureScreen('yerba-edit-variant');
  });

  test('Hidden content', async ({ app, captureScreen, t }) => {
    await openQueue(app, t, 'hidden');
    await app.pressButton(/Mate Prize Center/);
    await expect(app.getByRole('button', t('moderation.actions.unhide.label'))).toBeVisible();
    await captureScreen('moderation-hidden');
  });

  test('An empty queue', async ({ app, page, captureScreen, t }) => {
    await page.route('**/moderation/queues/reports*', (route) =>
      route.fulfill({ json: { items: [], nextCursor: null } }),
    );
    await openQueue(app, t, 'reports');
    await captureScreen('moderation-empty');
  });
});

test('Moderating a story from its menu', async ({ api, app, captureScreen, t }) => {
  const session = await api.logInDemoUser('marta@example.com');
  const { items } = await api.sendRequest('GET', '/stories', { session });
  const story = items.find(
    ({ author, mediaType }) => mediaType === 'photo' && author.id !== session.user.id,
  );
  await app.openPath(`/stories/${story.id}`, session);
  await app.pressButton(t('common.moreOptions'));
  await captureScreen('moderation-content-menu');
  await app.pressButton(t('moderation.moderate'));
  await expect(app.getByRole('button', t('media.viewPhoto'))).toBeVisible();
  await captureScreen('moderation-story');
});

test('Moderation as an ordinary user', async ({ api, app, captureScreen }) => {
  await app.openPath('/moderation', await api.createUser());
  await captureScreen('moderation-denied');
});

test('Adding a yerba', async ({ api, app, captureScreen, t }) => {
  await app.openPath('/brands', await api.logInDemoUser('joaquin@example.com'));
  await app.fillField(t('brands.search'), 'monte sereno');
  await app.pressButton(/Monte Sereno/);
  await captureScreen('yerba-pending');
  await app.pressButton(t('common.back'));
  await app.fillField(t('brands.search'), 'rosa montes');
  await app.pressButton(t('catalogForm.addTitle'));
  await captureScreen('yerba-add');
  await app.fillField(t('catalogForm.variant'), 'Ahumada');
  await app.pressButton(t('catalogForm.add'));
  await app.getByText(t('catalogForm.countryRequired')).scrollIntoViewIfNeeded();
  await captureScreen('yerba-add-missing-country');
  await app.pressButton(/Rosamonte/);
  await app.fillField(t('catalogForm.variant'), 'Especial');
  await captureScreen('yerba-add-similar');
});
