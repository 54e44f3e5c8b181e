import { useState } from 'react';

import { findStartStory } from '../../lib/stories';

function flattenGroups(groups) {
  return groups.flatMap((group) => group.stories.map((story) => ({ ...story, groupId: group.id })));
}

/**
 * The playback position. The order is fixed on mount, because viewing a story reorders `groups`.
 * A story that leaves `groups` is skipped. `story` is undefined after the last one.
 */
export function useStorySequence(groups, initialStoryId) {
  const [storyIds] = useState(() => flattenGroups(groups).map(({ id }) => id));
  const [currentIndex, setCurrentIndex] = useState(() => storyIds.indexOf(initialStoryId));
  const [rewindCount, setRewindCount] = useState(0);

  const storiesById = new Map(flattenGroups(groups).map((story) => [story.id, story]));
  const stories = storyIds.flatMap((id, index) =>
    storiesById.has(id) ? { ...storiesById.get(id), index } : [],
  );
  const earlierStories = stories.filter(({ index }) => index < currentIndex).reverse();
  const [story, ...laterStories] = stories.filter(({ index }) => index >= currentIndex);

  const listGroupStories = (member) => stories.filter(({ groupId }) => groupId === member?.groupId);

  /** `candidates` are ordered by their distance from the current story. */
  function findAdjacentGroupStart(candidates) {
    const member = candidates.find(({ groupId }) => groupId !== story?.groupId);
    return findStartStory(listGroupStories(member));
  }

  function advanceTo(target) {
    setCurrentIndex(target?.index ?? storyIds.length);
  }

  /** Without a target, restarts the current story. */
  function rewindTo(target) {
    setCurrentIndex(target?.index ?? currentIndex);
    setRewindCount(rewindCount + 1);
  }

  const groupStories = listGroupStories(story);
  const nextGroupStart = findAdjacentGroupStart(laterStories);
  const nextStory = story === groupStories.at(-1) ? nextGroupStart : laterStories[0];

  return {
    story,
    nextStory,
    groupStories,
    rewindCount,
    showNextStory: () => advanceTo(nextStory),
    showNextGroup: () => advanceTo(nextGroupStart),
    showPreviousStory: () => rewindTo(earlierStories[0]),
    showPreviousGroup: () => rewindTo(findAdjacentGroupStart(earlierStories)),
  };
}
