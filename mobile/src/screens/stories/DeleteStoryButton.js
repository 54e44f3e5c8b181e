import { useTranslation } from 'react-i18next';

import { useDeleteStoryMutation } from '../../api/stories';
import { IconButton, useActionSheet, useToast } from '../../components/ui';
import { artColors } from '../../theme';

export function DeleteStoryButton({ storyId }) {
  const { t } = useTranslation();
  const { confirmAction } = useActionSheet();
  const { showResult } = useToast();
  const [deleteStory, { isLoading }] = useDeleteStoryMutation();

  function confirmDeletion() {
    confirmAction({
      title: t('stories.deleteTitle'),
      message: t('stories.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => showResult(deleteStory(storyId), t('stories.deleted')),
    });
  }

  return (
    <IconButton
      variant="plain"
      icon="trash-outline"
      color={artColors.paper}
      label={t('stories.delete')}
      disabled={isLoading}
      onPress={confirmDeletion}
    />
  );
}
