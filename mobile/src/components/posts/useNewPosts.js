import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useListNewestPostsQuery } from '../../api/feed';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** Returns other people's posts at `url` that are newer than `topPost`, the first one on screen. */
export function useNewPosts(url, topPost) {
  const user = useCurrentUser();
  const revision = useSelector((state) => state.feedRevision);
  const [initialRevision] = useState(revision);
  const { data } = useListNewestPostsQuery(
    { url, revision },
    { skip: !user || revision === initialRevision },
  );
  const topTime = new Date(topPost?.createdAt ?? 0);
  return (data?.items ?? []).filter(
    (post) => post.author.id !== user?.id && new Date(post.createdAt) > topTime,
  );
}
