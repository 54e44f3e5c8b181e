import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import inputLimits from '../../api/inputLimits.json';
import { buildRemoteAttachment } from '../../api/media';
import { useUpdateAccountMutation } from '../../api/users';
import { PhotoButton } from '../../components/media/PhotoButton';
import { AVATAR_PREVIEW_SIZE, PhotoPreview } from '../../components/media/PhotoPreview';
import { Avatar, Column, FormScreen, FormTextField, useToast } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { useMediaUpload } from '../../hooks/useMediaUpload';

const MAX_AVATAR_EDGE_LENGTH = 512;

const limits = inputLimits.AccountUpdateRequest;

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const account = useSelector((state) => state.auth.account);
  const [updateAccount] = useUpdateAccountMutation();
  const upload = useMediaUpload();
  const form = useApiForm({
    defaultValues: {
      displayName: account.displayName,
      bio: account.bio,
      photo: buildRemoteAttachment(account.avatarMediaId, account.avatarUrl),
    },
    draftKey: 'profile',
    inlineErrorFields: ['displayName', 'bio'],
    onSubmit: async ({ photo, ...values }) => {
      await updateAccount({ ...values, avatarMediaId: await upload.uploadFile(photo) }).unwrap();
      showToast(t('settings.profileSaved'));
    },
  });

  return (
    <FormScreen title={t('settings.editProfile')} form={form} submitLabel={t('common.saveChanges')}>
      <Column align="center" gap="sm">
        <PhotoPreview
          control={form.control}
          upload={upload}
          variant="avatar"
          placeholder={<Avatar user={{ ...account, avatarUrl: null }} size={AVATAR_PREVIEW_SIZE} />}
        />
        <PhotoButton
          control={form.control}
          upload={upload}
          cropsToSquare
          maxEdgeLength={MAX_AVATAR_EDGE_LENGTH}
        />
      </Column>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.displayName')}
        limits={limits.displayName}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('bio')}
      />
      <FormTextField
        multiline
        control={form.control}
        name="bio"
        label={t('settings.bio')}
        placeholder={t('settings.bioPlaceholder')}
        limits={limits.bio}
      />
    </FormScreen>
  );
}
