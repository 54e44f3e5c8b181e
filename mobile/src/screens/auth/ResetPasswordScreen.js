import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AuthGreeting } from './AuthGreeting';
import { AuthLinks } from './AuthLinks';
import { ResetCodeField } from './ResetCodeField';
import { useRequestResetCodeMutation, useResetPasswordMutation } from '../../api/auth';
import { PasswordField } from '../../components/auth/PasswordField';
import { FormScreen, TextButton, useToast } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { startSession } from '../../state/sessionThunks';

export function ResetPasswordScreen({ navigation, route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showResult, showToast } = useToast();
  const [resetPassword] = useResetPasswordMutation();
  const [requestResetCode, { isLoading: isResending }] = useRequestResetCodeMutation();
  const form = useApiForm({
    defaultValues: { code: '', newPassword: '' },
    inlineErrorFields: ['code', 'newPassword'],
    onSubmit: async (values) => {
      await dispatch(startSession(await resetPassword({ ...values, email }).unwrap()));
      showToast(t('passwords.changed'));
    },
  });

  async function resendCode() {
    const isSent = await showResult(requestResetCode({ email }), t('passwords.codeResent'));
    if (isSent) form.setValue('code', '');
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t('passwords.saveAndSignIn')}
      confirmsDiscard={false}
      closesOnSave={false}
    >
      <AuthGreeting
        title={t('passwords.resetTitle')}
        message={t('passwords.resetMessage', { email })}
      />
      <ResetCodeField control={form.control} onSubmitEditing={() => form.setFocus('newPassword')} />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('passwords.new')}
        onSubmitEditing={form.submitForm}
      />
      <AuthLinks>
        <TextButton label={t('passwords.resendCode')} disabled={isResending} onPress={resendCode} />
        <TextButton
          label={t('passwords.changeEmail')}
          onPress={() => navigation.replace('ForgotPassword', { email })}
        />
      </AuthLinks>
    </FormScreen>
  );
}
