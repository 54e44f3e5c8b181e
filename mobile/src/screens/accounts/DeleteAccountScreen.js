import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { RequireAccount } from './RequireAccount';
import { TopicList } from './TopicList';
import { useDeleteAccountMutation } from '../../api/accounts';
import { PasswordField } from '../../components/auth/PasswordField';
import { FormScreen, Notice, TextButton, useToast } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { endSession } from '../../state/sessionThunks';

const REMOVED_ICONS = { removed: 'trash-outline' };
const RETAINED_ICONS = { retained: 'storefront-outline' };

function DeleteAccountForm() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [deleteAccount] = useDeleteAccountMutation();
  const form = useApiForm({
    defaultValues: { password: '' },
    inlineErrorFields: ['password'],
    onSubmit: async (values) => {
      await deleteAccount(values).unwrap();
      showToast(t('deletion.done'));
      await dispatch(endSession());
    },
  });

  return (
    <FormScreen
      title={t('deletion.title')}
      form={form}
      submitLabel={t('deletion.confirm')}
      submitVariant="destructive"
      confirmsDiscard={false}
      closesOnSave={false}
    >
      <Notice tone="warning" icon="warning-outline" message={t('deletion.warning')} />
      <TopicList isDestructive keyPrefix="deletion" iconsByTopic={REMOVED_ICONS} />
      <TopicList keyPrefix="deletion" iconsByTopic={RETAINED_ICONS} />
      <TextButton
        label={t('deletion.exportFirst')}
        onPress={() => navigation.navigate('ExportData')}
      />
      {/* No onSubmitEditing: only the labelled button deletes the account. */}
      <PasswordField control={form.control} hint={t('passwords.currentHint')} />
    </FormScreen>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  return (
    <RequireAccount title={t('deletion.title')}>
      <DeleteAccountForm />
    </RequireAccount>
  );
}
