/** @typedef {import('../api/stories').Story} Story */

/**
 * @typedef {object} StoryGroup
 * @property {string} id The ID of the author or the Ronda.
 * @property {string} name
 * @property {'own' | 'author' | 'ronda'} type
 * @property {Story[]} stories Oldest first.
 * @property {number} unseenCount
 */

function identifyGroup({ author, ronda }, { viewerId, groupsByRonda }) {
  if (author.id === viewerId) return { id: author.id, name: author.displayName, type: 'own' };
  if (ronda && groupsByRonda) return { id: ronda.id, name: ronda.name, type: 'ronda' };
  return { id: author.id, name: author.displayName, type: 'author' };
}

function getSortRank(group) {
  if (group.type === 'own') return 0;
  return group.unseenCount > 0 ? 1 : 2;
}

/**
 * Orders the viewer's own group first, then unseen groups before seen ones, then the newest first.
 *
 * @param {Story[]} stories Newest first.
 * @param {{viewerId: string, groupsByRonda: boolean}} options
 * @returns {StoryGroup[]}
 */
export function buildStoryGroups(stories, options) {
  const groupsById = new Map();
  for (const story of stories) {
    const identity = identifyGroup(story, options);
    const group = groupsById.get(identity.id) ?? { ...identity, stories: [], unseenCount: 0 };
    group.stories.unshift(story);
    if (!story.isSeen) group.unseenCount += 1;
    groupsById.set(group.id, group);
  }
  return [...groupsById.values()].sort((first, second) => getSortRank(first) - getSortRank(second));
}

/** A group starts at its first unseen story. */
export function findStartStory(stories) {
  return stories.find((story) => !story.isSeen) ?? stories[0];
}
