import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { AuthGreeting } from './AuthGreeting';
import { useLogInMutation } from '../../api/auth';
import { EmailField } from '../../components/auth/EmailField';
import { PasswordField } from '../../components/auth/PasswordField';
import { Column, FormScreen, Notice, TextButton } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { selectHasSessionExpired } from '../../state/authSlice';
import { startSession } from '../../state/sessionThunks';

export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  const previousEmail = useSelector((state) => state.auth.account?.email);
  const [logIn] = useLogInMutation();
  const form = useApiForm({
    defaultValues: { email: route.params?.email ?? previousEmail ?? '', password: '' },
    inlineErrorFields: ['email', 'password'],
    onSubmit: async (credentials) => dispatch(startSession(await logIn(credentials).unwrap())),
  });

  return (
    <FormScreen
      form={form}
      submitLabel={t('auth.signIn')}
      confirmsDiscard={false}
      closesOnSave={false}
    >
      <AuthGreeting title={t('auth.signInTitle')} message={t('auth.signInMessage')} />
      {hasSessionExpired && <Notice tone="warning" message={t('errors.session_expired')} />}
      <EmailField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField control={form.control} onSubmitEditing={form.submitForm} />
      <Column gap="none">
        <TextButton
          label={t('passwords.forgot')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
        <TextButton
          label={t('auth.switchToSignUp')}
          onPress={() => navigation.replace('SignUp', { email: form.getValues('email') })}
        />
      </Column>
    </FormScreen>
  );
}
