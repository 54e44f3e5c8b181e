import { screen } from '@testing-library/react-native';

import { ContentMenuButton } from './ContentMenuButton';
import { buildAccount, buildUserSummary } from '../../../test/factories';
import { getRequestBodies, mockApi } from '../../../test/mockApi';
import { pressButton, renderScreen } from '../../../test/render';

const THIAGO = buildUserSummary({ id: 'user-thiago', displayName: 'Thiago' });
const REFERENCE = { targetType: 'review', targetId: 'review-1' };

function renderMenu(author, options) {
  const target = { type: 'review', id: 'review-1' };
  return renderScreen(
    () => <ContentMenuButton title="Review" target={target} author={author} />,
    options,
  );
}

async function openMenu(author, options) {
  const result = await renderMenu(author, options);
  await pressButton('More options');
  return result;
}

it('opens the report form for the target', async () => {
  const { onNavigate } = await openMenu(THIAGO);

  await pressButton('Report');

  expect(onNavigate).toHaveBeenCalledWith('Report', REFERENCE);
});

it('asks a guest to sign in before reporting', async () => {
  const { onNavigate } = await openMenu(THIAGO, { user: null });

  await pressButton('Report');

  expect(onNavigate.mock.calls).toEqual([['SignIn', undefined]]);
});

it('blocks the author after a confirmation', async () => {
  mockApi.onPost('/blocks').reply(204, null);
  await openMenu(THIAGO);

  await pressButton('Block Thiago');
  await pressButton('Block');

  expect(getRequestBodies('post', '/blocks')).toEqual([{ userId: 'user-thiago' }]);
});

it('offers an ordinary user only Report when there is no author', async () => {
  await openMenu();

  expect(screen.getByRole('button', { name: /Report|Block|Moderate/ })).toHaveTextContent(/Report/);
});

it('renders nothing for an author without actions', async () => {
  await renderMenu(buildUserSummary());

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

it('lets a moderator open the target', async () => {
  const { onNavigate } = await openMenu(THIAGO, { user: buildAccount({ isModerator: true }) });

  await pressButton('Moderate');

  expect(onNavigate).toHaveBeenCalledWith('ModerationTarget', REFERENCE);
});
