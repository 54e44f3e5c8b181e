import { useTranslation } from 'react-i18next';

import { useSendInviteEmailMutation } from '../../api/rondaInvites';
import { EmailField } from '../../components/auth/EmailField';
import { FormScreen, useToast } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';

export function InviteEmailScreen({ route }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [sendInviteEmail] = useSendInviteEmailMutation();
  const form = useApiForm({
    defaultValues: { email: '' },
    inlineErrorFields: ['email'],
    onSubmit: async (values) => {
      const email = values.email.trim();
      await sendInviteEmail({ rondaId: route.params.rondaId, email }).unwrap();
      showToast(t('rondas.invite.sent', { email }));
    },
  });

  return (
    <FormScreen title={t('rondas.invite.email')} form={form} submitLabel={t('rondas.invite.send')}>
      <EmailField
        autoFocus
        control={form.control}
        hint={t('rondas.invite.emailHint')}
        // Autofill would offer the sender's own address.
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
