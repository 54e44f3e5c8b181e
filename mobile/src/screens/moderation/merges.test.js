import { screen } from '@testing-library/react-native';

import { MergeCandidatesScreen } from './MergeCandidatesScreen';
import { MergePreviewScreen } from './MergePreviewScreen';
import { getRequestBodies, getRequests, mockApi, mockList } from '../../../test/mockApi';
import { buildStoreTarget, renderAsModerator } from '../../../test/moderationFactories';
import { advanceTime, fillField, pressButton } from '../../../test/render';

const REFERENCE = { targetType: 'store', targetId: 'store-1' };
const MERGE = { ...REFERENCE, survivorId: 'store-2' };
const SURVIVOR = buildStoreTarget({ id: 'store-2', title: 'Casa Verde' });

describe('candidates', () => {
  const CANDIDATES_URL = '/moderation/targets/store/store-1/merge-candidates';

  it('opens the preview for a candidate', async () => {
    mockList(CANDIDATES_URL, [SURVIVOR]);
    const { onNavigate } = await renderAsModerator(MergeCandidatesScreen, REFERENCE);

    await pressButton(/Casa Verde/);

    expect(onNavigate).toHaveBeenCalledWith('MergePreview', MERGE);
  });

  it('searches by name', async () => {
    mockList(CANDIDATES_URL, []);
    await renderAsModerator(MergeCandidatesScreen, REFERENCE);

    await fillField('Search by name', ' hojas ');
    await advanceTime(1000);

    expect(await screen.findByText('No similar names')).toBeOnTheScreen();
    expect(getRequests('get', CANDIDATES_URL).at(-1).params.query).toBe('hojas');
  });
});

describe('preview', () => {
  beforeEach(async () => {
    mockApi.onGet('/moderation/merges/preview').reply(200, {
      duplicate: buildStoreTarget(),
      survivor: SURVIVOR,
      referenceCounts: { checkins: 3, confirmations: 0 },
      combinedVariantCount: 0,
      supersededReviewCount: 1,
    });
    mockApi.onPost('/moderation/merges').reply(204, null);
    await renderAsModerator(MergePreviewScreen, MERGE);
  });

  async function confirmMerge() {
    await pressButton('Merge');
    await pressButton('Merge');
  }

  it('lists only what moves', () => {
    expect(screen.getByText('3 check-ins')).toBeOnTheScreen();
    expect(screen.queryByText(/confirmation/)).not.toBeOnTheScreen();
  });

  it('warns about reviews that the merge deletes', () => {
    expect(screen.getByText(/Their older review is deleted/)).toBeOnTheScreen();
  });

  it('merges after a confirmation', async () => {
    await confirmMerge();

    expect(getRequestBodies('post', '/moderation/merges')).toEqual([MERGE]);
  });

  it('swaps the duplicate and the survivor', async () => {
    await pressButton('Swap');

    await confirmMerge();

    expect(getRequestBodies('post', '/moderation/merges')).toEqual([
      { targetType: 'store', targetId: 'store-2', survivorId: 'store-1' },
    ]);
  });
});
