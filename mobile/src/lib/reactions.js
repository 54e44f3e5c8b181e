export const REACTION_EMOJIS = { like: '👍', love: '❤️', mate: '🧉' };

/** Returns the post's reaction fields once the viewer's reaction is `kind`, or null for none. */
export function applyReaction(post, kind) {
  const reactionCounts = { ...post.reactionCounts };
  if (post.viewerReaction) reactionCounts[post.viewerReaction] -= 1;
  if (kind) reactionCounts[kind] += 1;
  return { reactionCounts, viewerReaction: kind };
}

export function countReactions(post) {
  return Object.values(post.reactionCounts).reduce((total, count) => total + count);
}
