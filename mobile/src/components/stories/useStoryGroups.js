import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useState } from 'react';

import { useListStoriesQuery } from '../../api/stories';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { buildStoryGroups } from '../../lib/stories';

/** Drops each cached story at its `expiresAt`, also while the app is offline. */
function useUnexpiredStories(stories) {
  const [cutoffTime, setCutoffTime] = useState(Date.now);
  const unexpiredStories = useMemo(
    () => stories?.filter((story) => Date.parse(story.expiresAt) > cutoffTime) ?? [],
    [stories, cutoffTime],
  );

  useEffect(() => {
    if (unexpiredStories.length === 0) return;
    const expiryTime = Math.min(...unexpiredStories.map((story) => Date.parse(story.expiresAt)));
    const timeoutId = setTimeout(() => setCutoffTime(expiryTime), expiryTime - Date.now());
    return () => clearTimeout(timeoutId);
  }, [unexpiredStories]);

  return unexpiredStories;
}

/** The stories of one Ronda, by author. Without `rondaId`, those of Feed, by author or Ronda. */
export function useStoryGroups(rondaId, queryOptions) {
  const viewerId = useCurrentUser()?.id;
  const query = useListStoriesQuery(viewerId ? { rondaId } : skipToken, queryOptions);
  const stories = useUnexpiredStories(query.currentData);
  const groups = useMemo(
    () => buildStoryGroups(stories, { viewerId, groupsByRonda: !rondaId }),
    [stories, viewerId, rondaId],
  );
  return { query, groups };
}
