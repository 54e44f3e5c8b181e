import { useTranslation } from 'react-i18next';

import { RequireAccount } from './RequireAccount';
import { useChangePasswordMutation } from '../../api/auth';
import { PasswordField } from '../../components/auth/PasswordField';
import { FormScreen, Notice, useToast } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';

function ChangePasswordForm() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useApiForm({
    defaultValues: { password: '', newPassword: '' },
    inlineErrorFields: ['password', 'newPassword'],
    onSubmit: async (values) => {
      await changePassword(values).unwrap();
      showToast(t('passwords.changed'));
    },
  });

  return (
    <FormScreen title={t('passwords.change')} form={form} submitLabel={t('passwords.save')}>
      <PasswordField
        control={form.control}
        label={t('passwords.current')}
        hint={t('passwords.currentHint')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('passwords.new')}
        onSubmitEditing={form.submitForm}
      />
      <Notice icon="phone-portrait-outline" message={t('passwords.otherSessions')} />
    </FormScreen>
  );
}

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  return (
    <RequireAccount title={t('passwords.change')}>
      <ChangePasswordForm />
    </RequireAccount>
  );
}
