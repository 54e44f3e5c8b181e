import { useTranslation } from 'react-i18next';

import { ProfileView } from './ProfileView';
import { GuestState } from '../../components/auth/GuestState';
import { IconButton, Screen, ScrollContent, TabHeader } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';

export function OwnProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );

  if (!user) {
    return (
      <Screen>
        <TabHeader title={t('tabs.profile')}>{settingsButton}</TabHeader>
        <ScrollContent>
          <GuestState
            artwork="gourd"
            title={t('profile.guestTitle')}
            message={t('profile.guestMessage')}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen>
      <ProfileView userId={user.id} action={settingsButton} />
    </Screen>
  );
}
