import { useState } from 'react';
import { useStore } from 'react-redux';

import { getQueuedPhoto } from '../lib/queuedPosts';
import { useServices } from '../services/ServicesContext';
import { selectQueuedPost } from '../state/offlineQueue/queueSlice';

/**
 * The queued post that a form edits, as it was when the form opened, with its `photo` resolved.
 * @returns {import('../state/offlineQueue/queueSlice').QueuedPost | undefined}
 */
export function useQueuedPostSnapshot(key) {
  const store = useStore();
  const { documentFiles } = useServices();
  const [snapshot] = useState(() => {
    const post = selectQueuedPost(store.getState(), key);
    return post && { ...post, photo: getQueuedPhoto(post, documentFiles) };
  });
  return snapshot;
}
