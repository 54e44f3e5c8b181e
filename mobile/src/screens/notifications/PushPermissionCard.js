import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useGetPushPermissionQuery, useRequestPushPermissionMutation } from '../../api/push';
import { Button, Column, Notice } from '../../components/ui';

/** Offers the way to allow push messages, while the phone does not allow them. */
export function PushPermissionCard() {
  const { t } = useTranslation();
  const { data: permission } = useGetPushPermissionQuery();
  const [requestPermission] = useRequestPushPermissionMutation();
  if (permission !== 'undetermined' && permission !== 'denied') return null;
  return (
    <Column gap="sm">
      <Notice tone="warning" icon="notifications-off-outline" message={t('push.disabled')} />
      {permission === 'denied' ? (
        <Button variant="secondary" label={t('push.openSettings')} onPress={openSettings} />
      ) : (
        <Button
          label={t('push.enable')}
          onPress={() => requestPermission(t('notifications.title'))}
        />
      )}
    </Column>
  );
}
