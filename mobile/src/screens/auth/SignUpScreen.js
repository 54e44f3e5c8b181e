import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AuthGreeting } from './AuthGreeting';
import { AuthLinks } from './AuthLinks';
import { useSignUpMutation } from '../../api/auth';
import inputLimits from '../../api/inputLimits.json';
import { EmailField } from '../../components/auth/EmailField';
import { PasswordField } from '../../components/auth/PasswordField';
import { AppText, Column, FormScreen, FormTextField, TextButton } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { useLocale } from '../../i18n/LocaleProvider';
import { startSession } from '../../state/sessionThunks';

export function SignUpScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const dispatch = useDispatch();
  const [signUp] = useSignUpMutation();
  const form = useApiForm({
    defaultValues: { displayName: '', email: route.params?.email ?? '', password: '' },
    inlineErrorFields: ['displayName', 'email', 'password'],
    onSubmit: async (values) =>
      dispatch(startSession(await signUp({ ...values, language }).unwrap())),
  });

  return (
    <FormScreen
      form={form}
      submitLabel={t('auth.createAccount')}
      confirmsDiscard={false}
      closesOnSave={false}
      footer={
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {t('policies.acceptance')}
        </AppText>
      }
    >
      <AuthGreeting title={t('auth.signUpTitle')} message={t('auth.signUpMessage')} />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.displayName')}
        limits={inputLimits.SignupRequest.displayName}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField isNew control={form.control} onSubmitEditing={form.submitForm} />
      <Column gap="none">
        <TextButton
          label={t('auth.switchToSignIn')}
          onPress={() => navigation.replace('SignIn', { email: form.getValues('email') })}
        />
        <AuthLinks>
          <TextButton
            label={t('guidelines.title')}
            onPress={() => navigation.navigate('Guidelines')}
          />
          <TextButton label={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
        </AuthLinks>
      </Column>
    </FormScreen>
  );
}
