import { useSelector } from 'react-redux';

import { useListRecentVariantsQuery } from '../../api/checkins';
import { selectQueuedPosts } from '../../state/offlineQueue/queueSlice';

/** Newest first, including queued check-ins. They are a shortcut, so the form never waits for them. */
export function useRecentVariants() {
  const { data: postedVariants = [] } = useListRecentVariantsQuery();
  const queuedVariants = useSelector(selectQueuedPosts)
    .filter((post) => post.type === 'checkin')
    .map((post) => post.variant)
    .reverse();
  const variants = [...queuedVariants, ...postedVariants];
  return [...new Map(variants.map((variant) => [variant.id, variant])).values()];
}
