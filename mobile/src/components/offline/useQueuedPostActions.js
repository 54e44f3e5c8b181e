import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { removeQueuedPost, retryQueuedPost } from '../../state/offlineQueue/queueThunks';
import { useActionSheet } from '../ui';

/** @param {import('../../state/offlineQueue/queueSlice').QueuedPost} post */
export function useQueuedPostActions(post) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { confirmAction } = useActionSheet();

  function editPost() {
    if (post.type === 'review') navigation.navigate('WriteReview', { variantId: post.variant.id });
    else navigation.navigate('Checkin', { queuedPostKey: post.key });
  }

  function confirmDiscard() {
    confirmAction({
      title: t(`offline.discardTitle.${post.type}`),
      message: t('offline.discardMessage'),
      confirmLabel: t('form.discard'),
      onConfirm: () => dispatch(removeQueuedPost(post)),
    });
  }

  return { editPost, retryPost: () => dispatch(retryQueuedPost(post)), confirmDiscard };
}
