import { useTranslation } from 'react-i18next';

import { AuthGreeting } from './AuthGreeting';
import { useRequestResetCodeMutation } from '../../api/auth';
import { EmailField } from '../../components/auth/EmailField';
import { FormScreen } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [requestResetCode] = useRequestResetCodeMutation();
  const form = useApiForm({
    defaultValues: { email: route.params.email },
    inlineErrorFields: ['email'],
    onSubmit: async (values) => {
      const email = values.email.trim();
      await requestResetCode({ email }).unwrap();
      navigation.replace('ResetPassword', { email });
    },
  });

  return (
    <FormScreen
      form={form}
      submitLabel={t('passwords.sendCode')}
      confirmsDiscard={false}
      closesOnSave={false}
    >
      <AuthGreeting title={t('passwords.forgotTitle')} message={t('passwords.forgotMessage')} />
      <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={form.submitForm} />
    </FormScreen>
  );
}
