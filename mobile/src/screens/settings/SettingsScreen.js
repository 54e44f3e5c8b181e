import { useTranslation } from 'react-i18next';

import { PreferenceRow } from './PreferenceRow';
import { SignOutButton } from './SignOutButton';
import {
  Avatar,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  ScrollContent,
  SectionHeader,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { LANGUAGES } from '../../i18n/translations';
import { AboutSection, AccountSection } from '../accounts/SettingsSections';

const LANGUAGE_NAMES = Object.fromEntries(
  Object.entries(LANGUAGES).map(([code, { name }]) => [code, name]),
);

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollContent>
        {user && (
          <ListGroup>
            <ListRow
              hasChevron
              leading={<Avatar user={user} size={52} />}
              title={t('settings.editProfile')}
              subtitle={user.email}
              onPress={() => navigation.navigate('EditProfile')}
            />
            <ListRow
              hasChevron
              icon="ban-outline"
              title={t('blocks.title')}
              onPress={() => navigation.navigate('BlockedUsers')}
            />
            {user.isModerator && (
              <ListRow
                hasChevron
                icon="shield-checkmark-outline"
                title={t('moderation.title')}
                onPress={() => navigation.navigate('Moderation')}
              />
            )}
          </ListGroup>
        )}
        <SectionHeader title={t('settings.preferences')} />
        <ListGroup>
          {user && (
            <ListRow
              hasChevron
              icon="notifications-outline"
              title={t('notifications.title')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          )}
          <PreferenceRow
            name="appearance"
            icon="contrast-outline"
            title={t('settings.appearance')}
            labelsByValue={{
              system: t('settings.system'),
              light: t('settings.light'),
              dark: t('settings.dark'),
            }}
          />
          <PreferenceRow
            name="language"
            icon="language-outline"
            title={t('settings.language')}
            labelsByValue={{ system: t('settings.system'), ...LANGUAGE_NAMES }}
          />
        </ListGroup>
        {user && <AccountSection />}
        <AboutSection />
        {user && <SignOutButton />}
      </ScrollContent>
    </Screen>
  );
}
