import { DEMO_PASSWORD } from '../support/ApiClient';
import { expect, test } from '../support/fixtures';

async function createReview(api, author) {
  return api.createReview(author, await api.findVariant('Canarias', 'Serena'));
}

/** Presses a reaction and waits until the server has stored the change. */
async function pressReaction(app, name) {
  const response = app.page.waitForResponse(
    (candidate) => new URL(candidate.url()).pathname === '/reactions' && candidate.status() === 204,
  );
  await app.getByRole('checkbox', name).click();
  await response;
}

test('11. Reactions', async ({ api, app, page }) => {
  const review = await createReview(api, await api.createUser());
  await api.sendRequest('POST', '/reactions', {
    session: await api.createUser(),
    data: { postId: review.id, kind: 'love' },
  });
  await app.openPath(`/posts/${review.id}`, await api.createUser());

  await pressReaction(app, 'Love, 1');
  await expect(app.getByRole('checkbox', 'Love, 2')).toBeChecked();
  await pressReaction(app, 'Love, 2');

  await expect(app.getByRole('checkbox', 'Love, 1')).not.toBeChecked();
  await page.reload();
  await expect(app.getByRole('checkbox', 'Love, 1')).not.toBeChecked();
});

test("a guest's reaction resumes after sign-in", async ({ api, app }) => {
  const review = await createReview(api, await api.createUser());
  await app.openPath(`/posts/${review.id}`);

  await app.getByRole('checkbox', 'Like, 0').click();
  await app.fillField('Email', 'lukas@example.com');
  await app.fillField('Password', DEMO_PASSWORD);
  await app.pressButton('Sign in');

  await expect(app.getByText('Lukas Brandt reacted')).toBeVisible();
  await expect(app.getByRole('checkbox', 'Like, 1')).toBeChecked();
});

test('following fills the feed, and blocking empties it', async ({ api, app }) => {
  const variant = await api.findVariant('Canarias', 'Serena');
  await api.createCheckin(await api.createUser('Zoë Quiroga'), variant, {
    note: 'Second thermos.',
  });
  await app.openPath('/feed', await api.createUser());

  await app.pressButton('Find drinkers');
  await app.fillField('Search by name', 'zoe quiroga');
  await app.pressButton('Follow, Zoë Quiroga');
  await app.pressButton('Back');
  await expect(app.getByRole('article')).toHaveText([/Second thermos\./]);

  await app.pressButton(/^Zoë Quiroga/);
  await app.pressButton('More options');
  await app.pressButton('Block Zoë Quiroga');
  await app.pressButton('Block');
  await expect(app.getByText('Follow drinkers or join a Ronda to fill your feed')).toBeVisible();
});

test('a comment and a reaction on the detail screen show on the feed card', async ({
  api,
  app,
}) => {
  const session = await api.createUser();
  await createReview(api, session);
  await app.openPath('/feed', session);

  await app.pressButton('Comment');
  await app.fillField('Add a comment', 'Better at 70 °C.');
  await app.pressButton('Post comment');
  await expect(app.getByRole('textbox', 'Add a comment')).toHaveValue('');
  await expect(app.getByText('Better at 70 °C.')).toBeInViewport();
  await pressReaction(app, 'Mate, 0');
  await app.pressButton('Back');

  await expect(app.getByRole('button', '1 comment')).toBeVisible();
  await expect(app.getByRole('checkbox', 'Mate, 1')).toBeChecked();
});
