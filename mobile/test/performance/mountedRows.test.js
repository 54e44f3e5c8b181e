import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { FeedScreen } from '../../src/screens/feed/FeedScreen';
import { buildCheckin } from '../factories';
import { mockApi } from '../mockApi';
import { advanceTime, renderScreen } from '../render';

const POST_COUNT = 500;
const PAGE_SIZE = 20;
const ROW_HEIGHT = 200;
const VIEWPORT = { width: 390, height: 800 };

// Mounting 500 real cards would take minutes, and their content does not affect the list.
jest.mock('../../src/components/posts/PostItem', () => {
  const { Text } = jest.requireActual('react-native');
  return { PostItem: ({ post }) => <Text role="article">{post.id}</Text> };
});

let loadedCount;

function replyWithPage({ params }) {
  const offset = Number(params.cursor ?? 0);
  const items = Array.from({ length: PAGE_SIZE }, (_, index) =>
    buildCheckin({ id: String(offset + index) }),
  );
  loadedCount = offset + PAGE_SIZE;
  return [200, { items, nextCursor: loadedCount < POST_COUNT ? String(loadedCount) : null }];
}

/** Sends the layout and scroll events that a phone would. */
async function scrollToRow(rowIndex) {
  for (const row of screen.getAllByText(/^\d+$/)) {
    const layout = { x: 0, y: Number(row.props.children) * ROW_HEIGHT, height: ROW_HEIGHT };
    fireEvent(row, 'layout', { nativeEvent: { layout } });
  }
  const list = screen.UNSAFE_getByType(FlatList).findByType('RCTScrollView');
  const contentSize = { width: VIEWPORT.width, height: loadedCount * ROW_HEIGHT };
  const contentOffset = { x: 0, y: rowIndex * ROW_HEIGHT };
  fireEvent(list, 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
  fireEvent.scroll(list, {
    timeStamp: Date.now(),
    nativeEvent: { contentOffset, contentSize, layoutMeasurement: VIEWPORT },
  });
  await advanceTime();
}

it('keeps at most 40 rows mounted after scrolling through 500 posts', async () => {
  mockApi.onGet('/feed').reply(replyWithPage);
  await renderScreen(FeedScreen);

  for (let rowIndex = 0; rowIndex < POST_COUNT; rowIndex += 4) await scrollToRow(rowIndex);

  expect(screen.getByText('499')).toBeOnTheScreen();
  expect(screen.getAllByRole('article').length).toBeLessThanOrEqual(40);
});
