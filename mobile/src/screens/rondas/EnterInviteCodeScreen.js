import { useTranslation } from 'react-i18next';

import { useRedirectToRonda } from './useRedirectToRonda';
import inputLimits from '../../api/inputLimits.json';
import { useJoinRondaByCodeMutation } from '../../api/rondaInvites';
import { EmptyState, FormScreen, FormTextField } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';

export function EnterInviteCodeScreen() {
  const { t } = useTranslation();
  const [joinRonda, { data: joinedRonda }] = useJoinRondaByCodeMutation();
  const form = useApiForm({
    defaultValues: { inviteCode: '' },
    inlineErrorFields: ['inviteCode'],
    onSubmit: ({ inviteCode }) => joinRonda(inviteCode).unwrap(),
  });
  useRedirectToRonda(joinedRonda?.id);

  return (
    <FormScreen
      title={t('rondas.enterCode')}
      form={form}
      submitLabel={t('rondas.joinRonda')}
      confirmsDiscard={false}
      closesOnSave={false}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="inviteCode"
        icon="key-outline"
        label={t('rondas.invite.code')}
        limits={inputLimits.RondaJoinRequest.inviteCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      {/* Below the field, which the keyboard would otherwise cover on a small phone. */}
      <EmptyState
        isCompact
        artwork="circle"
        title={t('rondas.enterCodeTitle')}
        message={t('rondas.enterCodeMessage')}
      />
    </FormScreen>
  );
}
