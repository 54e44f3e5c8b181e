import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useLogOutMutation } from '../../api/auth';
import { Button, useActionSheet, useToast } from '../../components/ui';
import { selectQueuedPosts } from '../../state/offlineQueue/queueSlice';
import { endSession } from '../../state/sessionThunks';

export function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { confirmAction } = useActionSheet();
  const { showToast } = useToast();
  const [logOut, { isLoading }] = useLogOutMutation();
  const queuedCount = useSelector(selectQueuedPosts).length;

  async function signOut() {
    const { error } = await logOut();
    if (error) showToast(t('settings.signedOutLocally'), 'warning');
    await dispatch(endSession());
  }

  function confirmSignOut() {
    confirmAction({
      title: t('settings.signOutTitle'),
      message:
        queuedCount > 0
          ? t('offline.signOutWarning', { count: queuedCount })
          : t('settings.signOutMessage'),
      confirmLabel: queuedCount > 0 ? t('offline.discardAndSignOut') : t('settings.signOut'),
      onConfirm: signOut,
    });
  }

  return (
    <Button
      variant="secondary"
      icon="log-out-outline"
      label={t('settings.signOut')}
      isLoading={isLoading}
      onPress={confirmSignOut}
    />
  );
}
