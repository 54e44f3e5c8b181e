import { useTranslation } from 'react-i18next';

import { useRemoveRondaPostMutation } from '../../api/rondas';
import { PostItem } from '../../components/posts/PostItem';
import { useActionSheet, useToast } from '../../components/ui';

/** A post whose menu lets the Ronda's owner remove it. */
export function RondaPostItem({ ronda, post }) {
  const { t } = useTranslation();
  const { confirmAction } = useActionSheet();
  const { showResult } = useToast();
  const [removePost] = useRemoveRondaPostMutation();

  const removeAction = {
    label: t('rondas.removePost.action'),
    icon: 'remove-circle-outline',
    isDestructive: true,
    onPress: () =>
      confirmAction({
        title: t('rondas.removePost.title'),
        message: t('rondas.removePost.message'),
        confirmLabel: t('rondas.removePost.action'),
        onConfirm: () =>
          showResult(
            removePost({ rondaId: ronda.id, postId: post.id }),
            t('rondas.removePost.done'),
          ),
      }),
  };
  return (
    <PostItem post={post} extraActions={ronda.role === 'owner' ? [removeAction] : undefined} />
  );
}
