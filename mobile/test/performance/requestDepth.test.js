import { screen } from '@testing-library/react-native';

import { mockApi } from '../mockApi';
import { advanceTime } from '../render';
import { findResponse, renderRoute, ROUTE_NAMES } from '../routeFixtures';

/** Answers all pending requests at once, and counts the batches until the screen sends no more. */
async function measureRequestDepth(routeName, getResponse) {
  const pendingReplies = [];
  mockApi
    .onGet()
    .reply(
      (request) =>
        new Promise((resolve) => pendingReplies.push(() => resolve(getResponse(request)))),
    );
  await renderRoute(routeName);

  for (let depth = 0; depth < 10; depth += 1) {
    // The first call renders the responses; the second sends the requests of that render.
    await advanceTime();
    await advanceTime();
    if (pendingReplies.length === 0) return depth;
    pendingReplies.splice(0).forEach((sendReply) => sendReply());
  }
  return Infinity;
}

it.each(ROUTE_NAMES)('%s loads with at most 2 sequential requests', async (routeName) => {
  const depth = await measureRequestDepth(routeName, findResponse);

  expect(depth).toBeLessThanOrEqual(2);
  expect(screen.queryAllByRole('progressbar', { name: 'Loading' })).toHaveLength(0);
});

it.each(['BrandDetail', 'Map'])(
  '%s loads with 2 sequential requests when no store is nearby',
  async (routeName) => {
    const emptyPage = { items: [], nextCursor: null, isTruncated: false };

    const depth = await measureRequestDepth(routeName, (request) =>
      request.url === '/stores' ? [200, emptyPage] : findResponse(request),
    );

    expect(depth).toBe(2);
  },
);
