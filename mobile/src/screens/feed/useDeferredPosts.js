import { useState } from 'react';

import { useListSuggestedUsersQuery } from '../../api/users';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/**
 * Defers the posts that following a suggestion adds to an empty feed, so that the other
 * suggestions stay on screen. The user's own post is never deferred.
 *
 * @param {import('../../api/posts').Post[] | undefined} posts The feed's first page.
 */
export function useDeferredPosts(posts) {
  const user = useCurrentUser();
  const [showsEmptyState, setShowsEmptyState] = useState(false);
  const { currentData: suggestions = [] } = useListSuggestedUsersQuery(undefined, {
    skip: !showsEmptyState,
  });
  const isDeferring =
    suggestions.some(({ isFollowed }) => isFollowed) &&
    posts?.length > 0 &&
    posts[0].author.id !== user?.id;

  const needsEmptyState = posts?.length === 0 || isDeferring;
  if (showsEmptyState !== needsEmptyState) setShowsEmptyState(needsEmptyState);

  return {
    deferredPosts: isDeferring ? posts : null,
    showDeferredPosts: () => setShowsEmptyState(false),
  };
}
