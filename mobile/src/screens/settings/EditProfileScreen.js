import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import inputLimits from '../../api/inputLimits.json';
import { useUpdateAccountMutation } from '../../api/users';
import { Avatar, Column, FormScreen, FormTextField, useToast } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';

const limits = inputLimits.AccountUpdateRequest;

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const account = useSelector((state) => state.auth.account);
  const [updateAccount] = useUpdateAccountMutation();
  const form = useApiForm({
    defaultValues: { displayName: account.displayName, bio: account.bio },
    draftKey: 'profile',
    inlineErrorFields: ['displayName', 'bio'],
    onSubmit: async (values) => {
      await updateAccount(values).unwrap();
      showToast(t('settings.profileSaved'));
    },
  });

  return (
    <FormScreen title={t('settings.editProfile')} form={form} submitLabel={t('common.saveChanges')}>
      <Column align="center">
        <Avatar user={account} size={96} />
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
