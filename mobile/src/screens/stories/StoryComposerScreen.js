import { useTranslation } from 'react-i18next';

import { StoryAudienceField } from './StoryAudienceField';
import { StoryMediaField } from './StoryMediaField';
import { StoryUploadStatus } from './StoryUploadStatus';
import inputLimits from '../../api/inputLimits.json';
import { useCreateStoryMutation } from '../../api/stories';
import { FormScreen, FormTextField, Notice, useToast } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMediaUpload } from '../../hooks/useMediaUpload';

/** `rondaId` preselects that Ronda as the audience. */
export function StoryComposerScreen({ route }) {
  const { t } = useTranslation();
  const initialRondaId = route.params?.rondaId ?? null;
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const upload = useMediaUpload();
  const [createStory] = useCreateStoryMutation();

  async function postStory({ attachment, caption, audience, rondaId }) {
    await createStory({
      mediaId: await upload.uploadFile(attachment),
      caption,
      audience,
      rondaId: audience === 'ronda' ? rondaId : null,
    }).unwrap();
    showToast(t('stories.posted'));
  }

  const form = useApiForm({
    defaultValues: {
      attachment: null,
      caption: '',
      audience: initialRondaId ? 'ronda' : 'followers',
      rondaId: initialRondaId,
    },
    draftKey: `story-${initialRondaId ?? 'followers'}`,
    inlineErrorFields: ['caption'],
    onSubmit: postStory,
  });

  return (
    <FormScreen
      title={t('stories.new')}
      form={form}
      submitLabel={t('stories.post')}
      footer={<StoryUploadStatus upload={upload} />}
    >
      {!isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('stories.offline')} />
      )}
      <StoryMediaField control={form.control} />
      <FormTextField
        multiline
        isLabelHidden
        control={form.control}
        name="caption"
        label={t('stories.caption')}
        placeholder={t('stories.captionPlaceholder')}
        limits={inputLimits.StoryRequest.caption}
        readOnly={form.isSubmitting}
      />
      <StoryAudienceField control={form.control} isLocked={form.isSubmitting} />
    </FormScreen>
  );
}
