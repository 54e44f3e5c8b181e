import { useTranslation } from 'react-i18next';

import { ProfileView } from './ProfileView';
import { useGetProfileQuery } from '../../api/users';
import { ContentMenuButton } from '../../components/content/ContentMenuButton';
import { Screen, ScreenHeader } from '../../components/ui';

export function UserProfileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const profile = useGetProfileQuery(userId).currentData;
  return (
    <Screen>
      <ScreenHeader title={t('tabs.profile')}>
        {profile && (
          <ContentMenuButton
            variant="filled"
            title={profile.displayName}
            target={{ type: 'user', id: userId }}
            author={profile}
            onBlocked={navigation.goBack}
          />
        )}
      </ScreenHeader>
      <ProfileView userId={userId} />
    </Screen>
  );
}
