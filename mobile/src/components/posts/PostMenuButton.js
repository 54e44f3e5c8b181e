import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeletePostMutation } from '../../api/posts';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { ContentMenuButton } from '../content/ContentMenuButton';
import { useActionSheet, useToast } from '../ui';

/** @param {{post: import('../../api/posts').Post, extraActions?: object[], onRemoved?: () => void}} props */
export function PostMenuButton({ post, extraActions = [], onRemoved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useActionSheet();
  const { showResult } = useToast();
  const [deletePost] = useDeletePostMutation();
  const isAuthor = useCurrentUser()?.id === post.author.id;

  function confirmDeletion() {
    confirmAction({
      title: t(`posts.${post.type}.deleteTitle`),
      message: t(`posts.${post.type}.deleteMessage`),
      confirmLabel: t('common.delete'),
      onConfirm: async () => {
        if (await showResult(deletePost(post.id), t(`posts.${post.type}.deleted`))) onRemoved?.();
      },
    });
  }

  const actions = [...extraActions];
  if (isAuthor && post.type === 'review') {
    actions.push({
      label: t('common.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('WriteReview', { variantId: post.variant.id }),
    });
  }
  if (isAuthor) {
    actions.push({
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    });
  }
  return (
    <ContentMenuButton
      title={t(`posts.${post.type}.title`)}
      target={post}
      author={post.author}
      actions={actions}
      onBlocked={onRemoved}
    />
  );
}
