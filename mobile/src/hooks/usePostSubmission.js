import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useMediaUpload } from './useMediaUpload';
import { isConnectionError, SHORT_TIMEOUT_MS } from '../api/client';
import { sendSubmission } from '../api/postSubmissions';
import { useToast } from '../components/ui';
import { useServices } from '../services/ServicesContext';
import { selectNextPendingPost, selectQueuedPost } from '../state/offlineQueue/queueSlice';
import { enqueuePost } from '../state/offlineQueue/queueThunks';

/** Posts a check-in or review, or queues it when the server is unreachable. */
export function usePostSubmission() {
  const { t } = useTranslation();
  const { dispatch, getState } = useStore();
  const { connection } = useServices();
  const { showToast } = useToast();
  const upload = useMediaUpload();

  /** A submission must not overtake a pending post, or leave its earlier version in the queue. */
  function canSendNow({ key }) {
    const isBehindQueue = selectNextPendingPost(getState()) || selectQueuedPost(getState(), key);
    return connection.getIsOnline() && !isBehindQueue;
  }

  /**
   * Resolves once the post is on the server or on disk. Otherwise rejects with an `ApiError`.
   * @param {import('../state/offlineQueue/queueSlice').PostSubmission} submission
   */
  async function submitPost(submission, { successMessage, requiresQueue = false }) {
    const accountId = getState().auth.account.id;
    let mediaId = null;
    if (!requiresQueue && canSendNow(submission)) {
      try {
        mediaId = await upload.uploadFile(submission.photo);
        await dispatch(sendSubmission(submission, { mediaId, timeout: SHORT_TIMEOUT_MS })).unwrap();
        showToast(successMessage);
        return;
      } catch (error) {
        if (!isConnectionError(error)) throw error;
      }
    }
    // react-hook-form mutates its values, and Redux freezes what it stores.
    await dispatch(enqueuePost({ ...structuredClone(submission), accountId, mediaId }));
    showToast(t('offline.queued'));
  }

  return { submitPost, upload };
}
