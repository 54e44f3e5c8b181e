import { useTranslation } from 'react-i18next';

import { useDeleteCommentMutation } from '../../api/comments';
import { ContentMenuButton } from '../../components/content/ContentMenuButton';
import { useActionSheet, useToast } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** @param {{comment: import('../../api/schema').CommentResponse, postAuthorId: string}} props */
export function CommentMenuButton({ comment, postAuthorId }) {
  const { t } = useTranslation();
  const { confirmAction } = useActionSheet();
  const { showResult } = useToast();
  const [deleteComment] = useDeleteCommentMutation();
  const canDelete = [comment.author.id, postAuthorId].includes(useCurrentUser()?.id);

  const deleteAction = {
    label: t('common.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () =>
      confirmAction({
        title: t('comments.deleteTitle'),
        message: t('comments.deleteMessage'),
        confirmLabel: t('common.delete'),
        onConfirm: () => showResult(deleteComment(comment), t('comments.deleted')),
      }),
  };
  return (
    <ContentMenuButton
      title={t('comments.menuTitle')}
      target={{ type: 'comment', id: comment.id }}
      author={comment.author}
      actions={canDelete ? [deleteAction] : []}
    />
  );
}
