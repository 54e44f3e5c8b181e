import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useMediaUpload } from './useMediaUpload';
import { isConnectionError, SHORT_TIMEOUT_MS } from '../api/client';
import { sendSubmission } from '../api/postSubmissions';
import { useToast } from '../components/ui';
import { useServices } from '../services/ServicesContext';
import { draftDeleted } from '../state/draftsSlice';
import { selectNextPendingPost, selectQueuedPost } from '../state/offlineQueue/queueSlice';
import { deleteBackup, enqueuePost, writeBackup } from '../state/offlineQueue/queueThunks';

/** Posts a check-in or review, or queues it when the server is unreachable. */
export function usePostSubmission(draftKey) {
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

  async function queuePost(post) {
    await dispatch(enqueuePost(post));
    showToast(t('offline.queued'));
  }

  /**
   * Resolves once the post is on the server or on disk. Otherwise rejects with an `ApiError`.
   * @param {import('../state/offlineQueue/queueSlice').PostSubmission} submission
   */
  async function submitPost(submission, { successMessage, requiresQueue = false }) {
    const accountId = getState().auth.account.id;
    // react-hook-form mutates its values, and Redux freezes what it stores.
    const post = { ...structuredClone(submission), accountId, mediaId: null };
    if (requiresQueue || !canSendNow(post)) return queuePost(post);

    try {
      post.mediaId = await upload.uploadFile(post.photo);
      await dispatch(writeBackup(post));
      // After a restart, submitting the draft would duplicate the backup.
      dispatch(draftDeleted(draftKey));
      const options = { mediaId: post.mediaId, timeout: SHORT_TIMEOUT_MS };
      await dispatch(sendSubmission(post, options)).unwrap();
      showToast(successMessage);
    } catch (error) {
      if (!isConnectionError(error)) throw error;
      await queuePost(post);
    } finally {
      await dispatch(deleteBackup(post));
    }
  }

  return { submitPost, upload };
}
