import { expect, test } from '../support/fixtures';

test('Find drinkers and their profiles', async ({ api, app, captureScreen, t }) => {
  await app.openPath('/feed', await api.createUser());
  await app.pressButton(t('userSearch.title'));
  await captureScreen('people-suggestions');
  await app.fillField(t('userSearch.label'), 'zzz');
  await expect(app.getByText(t('userSearch.noResultsTitle'))).toBeVisible();
  await captureScreen('people-search-empty');
  await app.fillField(t('userSearch.label'), 'mar');
  await expect(app.getByText('Marcus Bell')).toBeVisible();
  await captureScreen('people-search');

  await app.pressButton(/^Marta Puig/);
  await captureScreen('people-profile');
  await app.selectOption(t('profile.tabs.history'));
  await captureScreen('people-profile-history-unfollowed');
});

test('Follow lists', async ({ api, app, captureScreen, t }) => {
  await app.openPath('/profile', await api.logInDemoUser());
  await app.pressButton(new RegExp(`\\d ${t('follows.followers.unit', { count: 2 })}$`));
  await captureScreen('people-followers');
});

test('Blocking', async ({ api, app, captureScreen, t }) => {
  const { user } = await api.logInDemoUser('santiago@example.com');
  await app.openPath(`/users/${user.id}`, await api.createUser());
  await app.pressButton(t('common.moreOptions'));
  await app.pressButton(t('blocks.blockUser', { name: user.displayName }));
  await captureScreen('people-block');
  await app.pressButton(t('blocks.block'));

  await app.selectTab(t('tabs.profile'));
  await app.pressButton(t('settings.title'));
  await app.pressButton(t('blocks.title'));
  await expect(app.getByText(t('blocks.blocked', { name: user.displayName }))).toBeHidden();
  await captureScreen('people-blocked');
  await app.pressButton(`${t('blocks.unblock')}, ${user.displayName}`);
  await app.pressButton(t('blocks.unblock'));
  await expect(app.getByText(t('blocks.emptyTitle'))).toBeVisible();
  await captureScreen('people-blocked-empty');
});

test('Comments and reactions', async ({ api, app, captureScreen, t }) => {
  const session = await api.logInDemoUser('thiago@example.com');
  const { items } = await api.sendRequest('GET', '/feed', { session, params: { limit: 100 } });
  const post = items.findLast((item) => item.commentCount >= 3 && !item.photoUrl);
  await app.openPath(`/posts/${post.id}`, session);
  await expect(app.getByRole('heading', t('comments.title'))).toBeVisible();
  await captureScreen('people-comments');

  const text = 'Bring that one on Saturday and I will bring the second thermos.';
  await app.fillField(t('comments.add'), text);
  await captureScreen('people-comment-draft');
  await app.pressButton(t('comments.send'));
  await expect(app.getByRole('textbox', t('comments.add'))).toHaveValue('');
  await expect(app.getByText(text)).toBeInViewport();
  await captureScreen('people-comment-posted');
  await app.getByRole('button', t('common.moreOptions')).last().click();
  await app.pressButton(t('common.delete'));
  await captureScreen('people-comment-delete');
  await app.pressButton(t('common.delete'));
  await expect(app.getByText(text)).toBeHidden();
  await expect(app.getByText(t('comments.deleted'))).toBeHidden();

  await app.getByRole('article').getByRole('button').last().click();
  await captureScreen('people-reactions');
});

test('Find drinkers as a guest', async ({ app, captureScreen, t }) => {
  await app.openPath('/');
  await app.pressButton(t('auth.browseFirst'));
  await app.selectTab(t('tabs.feed'));
  await app.pressButton(t('userSearch.title'));
  await captureScreen('people-guest');
});
