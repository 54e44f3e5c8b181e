import { useTranslation } from 'react-i18next';

import { useRemoveRondaStoryMutation } from '../../api/stories';
import { ContentMenuButton } from '../../components/content/ContentMenuButton';
import { useActionSheet, useToast } from '../../components/ui';
import { artColors } from '../../theme';

/**
 * The menu of another user's story.
 * @param {{story: import('../../api/stories').Story}} props
 */
export function StoryMenuButton({ story }) {
  const { t } = useTranslation();
  const { confirmAction } = useActionSheet();
  const { showResult } = useToast();
  const [removeStory] = useRemoveRondaStoryMutation();

  function confirmRemoval() {
    const ids = { rondaId: story.ronda.id, storyId: story.id };
    confirmAction({
      title: t('stories.removeTitle', { name: story.ronda.name }),
      message: t('stories.removeMessage'),
      confirmLabel: t('stories.remove'),
      onConfirm: () => showResult(removeStory(ids), t('stories.removed')),
    });
  }

  const actions = [];
  if (story.canRemove) {
    actions.push({
      label: t('stories.remove'),
      icon: 'remove-circle-outline',
      isDestructive: true,
      onPress: confirmRemoval,
    });
  }
  return (
    <ContentMenuButton
      title={t('stories.title')}
      target={{ type: 'story', id: story.id }}
      author={story.author}
      actions={actions}
      color={artColors.paper}
    />
  );
}
