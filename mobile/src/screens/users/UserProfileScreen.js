import { useTranslation } from 'react-i18next';

import { ProfileView } from './ProfileView';
import { useGetProfileQuery } from '../../api/users';
import { ContentMenuButton } from '../../components/content/ContentMenuButton';
import { Screen, ScreenHeader } from '../../components/ui';
import { useBlockAction } from '../../components/users/useBlockAction';

export function UserProfileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const profile = useGetProfileQuery(userId).currentData;
  const blockAction = useBlockAction(profile, { onBlocked: navigation.goBack });
  return (
    <Screen>
      <ScreenHeader title={t('tabs.profile')}>
        {blockAction && (
          <ContentMenuButton variant="filled" title={profile.displayName} actions={[blockAction]} />
        )}
      </ScreenHeader>
      <ProfileView userId={userId} />
    </Screen>
  );
}
