import { screen } from '@testing-library/react-native';

import { RondaPostItem } from './RondaPostItem';
import { buildCheckin } from '../../../test/factories';
import { getRequests, mockApi } from '../../../test/mockApi';
import { pressButton, renderScreen } from '../../../test/render';
import { buildRonda } from '../../../test/rondaFactories';

async function openPostMenu(role) {
  const post = buildCheckin({ id: 'post-1' });
  await renderScreen(function PostScreen() {
    return <RondaPostItem ronda={buildRonda({ role })} post={post} />;
  });
  await pressButton('More options');
}

it('lets the owner remove the post after a confirmation', async () => {
  mockApi.onDelete().reply(204);
  await openPostMenu('owner');

  await pressButton('Remove from Ronda');
  await pressButton('Remove from Ronda');

  expect(getRequests('delete', '/rondas/ronda-1/posts/post-1')).toHaveLength(1);
});

it('offers a member no removal', async () => {
  await openPostMenu('member');

  expect(screen.queryByText('Remove from Ronda')).toBeNull();
});
